import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, Notice, useUnsavedGuard } from '@/shared/ui';
import { clearDraft, useTextDraft } from './draft';
import { valuesOf } from './profileForm';
import { ProfileFormScreen } from './ProfileFormScreen';
import { useProfileEditor } from './useProfileEditor';

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const editor = useProfileEditor();
  const hasChanges = useTextDraft(({ edits }) => Object.keys(edits).length > 0) || editor.photo.changed;
  const [restored, setRestored] = useState(hasChanges);
  const allowLeaving = useUnsavedGuard(hasChanges, clearDraft);

  function discard() {
    editor.form.reset(valuesOf(editor.before));
    clearDraft();
    setRestored(false);
  }

  function leave() {
    allowLeaving();
    goBack();
  }

  return (
    <ProfileFormScreen title={t('editTitle')} editor={editor} onSaved={leave}>
      {restored && (
        <Notice
          icon="time-outline"
          message={t('draftRestored')}
          action={{ label: t('discardDraft'), onPress: discard }}
        />
      )}
    </ProfileFormScreen>
  );
}
