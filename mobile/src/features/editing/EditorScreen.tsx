import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, confirmDiscard, FormError, Notice, Screen } from '@/shared/ui';
import type { Editor } from './useEditor';

export function DraftNotice({ editor }: { editor: { restored: boolean; discard: () => void } }) {
  const { t } = useTranslation();
  if (!editor.restored) return null;
  const onPress = () => void confirmDiscard().then((agreed) => agreed && editor.discard());
  return (
    <Notice
      icon="time-outline"
      message={t('editor.restored')}
      action={{ label: t('unsaved.discard'), onPress }}
    />
  );
}

/** An editor's fields over a pinned Save. A `footer` stands above the button. */
export function EditorScreen<Saved extends object, Values extends FieldValues, Body extends object>({
  editor,
  saveLabel,
  footer,
  children,
  ...screen
}: ComponentProps<typeof Screen> & { editor: Editor<Saved, Values, Body>; saveLabel?: string }) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      scroll
      footer={
        <>
          <FormError form={editor.form} />
          {footer}
          <Button label={saveLabel ?? t('save')} busy={editor.saving} onPress={() => void editor.save()} />
        </>
      }
    >
      <DraftNotice editor={editor} />
      {children}
    </Screen>
  );
}
