import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showToast, useContractForm } from '@/shared/ui';
import { type Drafts, NEW_RECORD, SOLE_RECORD } from './drafts';
import { fieldsWith, type Together } from './fields';

export interface DraftFormOptions<Saved, Values, Body> {
  drafts: Drafts<Values>;
  /** The latest copy that the screen has, or undefined for one that is yet to be created. */
  record: Saved | undefined;
  /** Left out where there is only one record. */
  idOf?: (record: Saved) => string;
  /** A record as it stands in the inputs, or a blank form. */
  valuesOf: (record?: Saved) => Values;
  /** Offered at first, and saved as if it had been typed. */
  suggested?: Partial<Values>;
  /** Turns the inputs into the whole request. */
  schema: z.ZodType<Body, Values>;
  together?: Together;
}

/** A form that follows its record wherever it has not been edited, and keeps the rest as a draft. */
export function useDraftForm<Saved, Values extends FieldValues, Body>(
  options: DraftFormOptions<Saved, Values, Body>,
) {
  const { drafts, record, idOf, valuesOf, suggested, schema } = options;
  const { t } = useTranslation();
  const { part, differing } = fieldsWith(options.together);
  const keyOf = (saved?: Saved) => (saved ? (idOf?.(saved) ?? SOLE_RECORD) : NEW_RECORD);

  const [opened] = useState(() => ({ values: valuesOf(record), draft: drafts.getState()[keyOf(record)] }));
  const [restored, setRestored] = useState(opened.draft !== undefined);
  const form = useContractForm(schema, {
    defaultValues: { ...opened.values, ...suggested, ...opened.draft?.edits } as DefaultValues<Values>,
  });
  /** The record as last read, and what each field held before it was edited. */
  const known = useRef({ record, from: { ...opened.values, ...opened.draft?.from } });

  const hasDraft = () => drafts.getState()[keyOf(known.current.record)] !== undefined;
  const edited = () => differing(known.current.from, form.getValues());

  function keepDraft(fields = edited()) {
    const draft = { edits: part(form.getValues(), fields), from: part(known.current.from, fields) };
    void drafts.setState({ [keyOf(known.current.record)]: fields.length > 0 ? draft : undefined });
    if (fields.length === 0) setRestored(false);
  }

  /** From now on, these fields count as edited only where they differ from `values`. */
  function rebase(values: Values, fields: string[]) {
    known.current.from = { ...known.current.from, ...part(values, fields) };
    if (hasDraft()) keepDraft();
  }

  function overwrite(values: Values, fields: string[]) {
    rebase(values, fields);
    if (fields.length > 0) form.setValues(part(values, fields));
  }

  function takeIn(latest: Saved) {
    if (!known.current.record) keepDraft([]);
    known.current.record = latest;
    const theirs = valuesOf(latest);
    const disputed = differing(theirs, form.getValues()).filter((field) => edited().includes(field));
    overwrite(
      theirs,
      differing(known.current.from, theirs).filter((field) => !disputed.includes(field)),
    );
  }

  function discard() {
    known.current.from = valuesOf(known.current.record);
    form.reset(known.current.from);
    keepDraft([]);
  }

  const onRecord = useEffectEvent(takeIn);
  useEffect(() => void (record && onRecord(record)), [record]);

  const onTyped = useEffectEvent(() => keepDraft());
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => onTyped() }), [form]);

  const onClosed = useEffectEvent(() => hasDraft() && showToast(t('editor.draftKept'), { tone: 'info' }));
  useEffect(() => () => void onClosed(), []);

  return { form, known, restored, hasDraft, edited, keepDraft, rebase, overwrite, takeIn, discard };
}
