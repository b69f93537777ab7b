import { typedText } from '@marketplace/contract';
import { z } from 'zod';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { errorMessage } from '../errorMessage';
import { FormError, FormField, useContractForm } from '../forms/contractForm';
import { confirmDiscard } from '../forms/confirmDiscard';
import { present } from './present';
import { Sheet } from './Sheet';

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
}

function PromptSheet({ finish, limits, ...prompt }: TextPrompt & { finish: (sent: boolean) => void }) {
  const form = useContractForm(z.object({ text: typedText(limits) }), {
    mode: 'onSubmit',
    defaultValues: { text: '' },
  });
  const { isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(({ text }) =>
    prompt.onSubmit(text).then(
      () => finish(true),
      (error: unknown) => form.setError('root', { message: errorMessage(error) }),
    ),
  );

  async function close() {
    if (!isDirty || (await confirmDiscard())) finish(false);
  }

  return (
    <Sheet
      title={prompt.title}
      onClose={() => void close()}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={prompt.submitLabel}
            variant={prompt.destructive ? 'danger' : 'primary'}
            busy={isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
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
    </Sheet>
  );
}

/** Asks for a reason or a note and sends it. Resolves to whether it was sent. */
export const promptText = (prompt: TextPrompt) =>
  present<boolean>((finish) => <PromptSheet {...prompt} finish={finish} />);
