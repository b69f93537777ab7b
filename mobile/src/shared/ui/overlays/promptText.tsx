import { typedText } from '@marketplace/contract';
import { z } from 'zod';
import { Text } from '../basics/Text';
import { FormField, useContractForm } from '../forms/contractForm';
import { confirmDiscard } from '../forms/confirmDiscard';
import { FormSheet } from '../forms/FormSheet';
import { present } from './present';
import { showToast } from './Toasts';

interface TextPrompt {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  /** The contract's limits for this text. */
  limits: { min?: number; max: number; multiline?: boolean };
  submitLabel: string;
  destructive?: boolean;
  /** If this rejects, the sheet stays open with the refusal and what was typed. */
  onSubmit: (text: string) => Promise<unknown>;
  /** A toast for when it has been sent. */
  done?: string;
}

function PromptSheet({ finish, limits, ...prompt }: TextPrompt & { finish: () => void }) {
  const form = useContractForm(z.object({ text: typedText(limits) }), {
    mode: 'onSubmit',
    defaultValues: { text: '' },
  });
  const { isDirty } = form.formState;

  async function send({ text }: { text: string }) {
    await prompt.onSubmit(text);
    finish();
    if (prompt.done) showToast(prompt.done);
  }

  async function close() {
    if (!isDirty || (await confirmDiscard())) finish();
  }

  return (
    <FormSheet
      form={form}
      title={prompt.title}
      submitLabel={prompt.submitLabel}
      destructive={prompt.destructive}
      onSubmit={send}
      onClose={() => void close()}
    >
      {prompt.message ? <Text tone="secondary">{prompt.message}</Text> : null}
      <FormField
        form={form}
        name="text"
        label={prompt.label}
        placeholder={prompt.placeholder}
        max={limits.max}
        multiline={limits.multiline}
      />
    </FormSheet>
  );
}

/** Asks for a reason or a note and sends it. */
export const promptText = (prompt: TextPrompt) =>
  void present<void>((finish) => <PromptSheet {...prompt} finish={finish} />);
