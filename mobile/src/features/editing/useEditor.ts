import { EDIT_CLASH } from '@marketplace/contract';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError, type Uploads } from '@/services/api';
import { showRefusal, showToast } from '@/shared/ui';
import { askAboutClash, type Clash } from './askAboutClash';
import { fieldsWith } from './fields';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';

interface EditorOptions<Saved, Values, Body> extends DraftFormOptions<Saved, Values, Body> {
  create?: (body: Body) => Promise<Saved>;
  /** These three are left out for something that is sent once and never edited. */
  update?: (changes: Partial<Body> & { ifUnchanged: Partial<Saved> }, record: Saved) => Promise<Saved>;
  reread?: (record: Saved) => Promise<Saved>;
  /** Words for each field, should someone else have changed it too. */
  clashes?: (theirs: Values) => Record<string, Clash>;
  /** Save goes ahead without a picture that fails or takes longer than this, and `onSaved` must say so. */
  pictureWaitMs?: number;
  /** Asks what the form alone cannot settle, and resolves to whether Save may go ahead. */
  beforeSave?: () => Promise<boolean>;
  /** After every save. */
  onSaved?: (saved: Saved, wasNew: boolean) => void;
  /** After a save that leaves nothing unsaved, if the editor is still open. */
  leave?: (saved: Saved) => void;
}

/** How often one Save starts again because yet another change got in first. */
const MAX_RESTARTS = 3;

async function allArrive(uploads: Uploads) {
  // The loop also meets a picture that is chosen while it waits.
  for (const upload of uploads) if (await upload) return false;
  return true;
}

/** Edits or creates a record. It sends only what changed, and asks before replacing someone else's change. */
export function useEditor<Saved extends object, Values extends FieldValues, Body extends object>(
  options: EditorOptions<Saved, Values, Body>,
) {
  const { schema, valuesOf, create, update, reread, clashes, pictureWaitMs, onSaved, leave } = options;
  const { t } = useTranslation();
  const { part, differing } = fieldsWith(options.together);
  const draft = useDraftForm(options);
  const { form, known } = draft;
  const [uploads] = useState<Uploads>(() => new Set());
  const [created, setCreated] = useState<Saved>();
  const [saving, setSaving] = useState(false);
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  function finish(saved: Saved, sent: Values, fields: string[]) {
    const wasNew = !known.current.record;
    // Measured from what was sent, only what was typed meanwhile is still an edit.
    draft.rebase(sent, fields);
    draft.takeIn(saved);
    draft.rebase(valuesOf(saved), fields);
    draft.keepDraft(update ? undefined : []);
    onSaved?.(saved, wasNew);
    if (!draft.hasDraft()) return open.current && leave?.(saved);
    if (wasNew) setCreated(saved);
    showToast(t('editor.typedMeanwhile'), { tone: 'info' });
  }

  async function send(body: Body, restarts: number): Promise<unknown> {
    const { record, from } = known.current;
    const typed = JSON.parse(JSON.stringify(form.getValues())) as Values;
    if (!record) return create && finish(await create(body), typed, Object.keys(typed));
    if (!update || !reread || !clashes) return;

    const theirs = valuesOf(record);
    // Requests are compared, since 25 and 25.00 are one price. A record may fail its form, as a nameless profile does.
    const stored = schema.safeParse(theirs).data;
    const changed = stored
      ? differing(stored, body)
      : differing({ ...body, ...theirs }, { ...typed, ...body });
    const clash = differing(from, theirs).find((field) => changed.includes(field));
    if (clash) {
      const winner = await askAboutClash(clashes(theirs)[clash] ?? { label: clash });
      if (!winner) return;
      (winner === 'mine' ? draft.rebase : draft.overwrite)(theirs, [clash]);
      return submit(restarts);
    }

    const edited = draft.edited();
    try {
      const saved = await update({ ...part(body, changed), ifUnchanged: part(record, changed) }, record);
      return finish(saved, typed, edited);
    } catch (error) {
      if (toApiError(error).code !== EDIT_CLASH || restarts === MAX_RESTARTS) throw error;
      draft.takeIn(await reread(record));
      return submit(restarts + 1);
    }
  }

  const submit = (restarts: number) => form.handleSubmit((body) => send(body, restarts))();

  async function save() {
    setSaving(true);
    try {
      if (options.beforeSave && !(await options.beforeSave())) return;
      const pictures = allArrive(uploads);
      if (pictureWaitMs)
        await Promise.race([pictures, new Promise((done) => setTimeout(done, pictureWaitMs))]);
      if (pictureWaitMs || (await pictures)) return void (await submit(0));
      await form.trigger();
      form.setError('root', { message: t('editor.pictureFailed') });
    } catch (error) {
      showRefusal(form, error);
    } finally {
      setSaving(false);
    }
  }

  const { restored, hasDraft, discard } = draft;
  return { form, record: options.record ?? created, uploads, saving, save, restored, hasDraft, discard };
}

export type Editor<Saved extends object, Values extends FieldValues, Body extends object> = ReturnType<
  typeof useEditor<Saved, Values, Body>
>;
