import { missingProfileSteps, type Me } from '@marketplace/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call, toApiError } from '@/services/api';
import { showRefusal, showToast } from '@/shared/ui';
import { setMe } from '@/store/session';
import { celebrate } from './celebrate';
import { clearDraft, updatePhotoDraft, usePhotoDraft } from './draft';
import type { ProfilePhoto } from './photo/useProfilePhoto';
import { updateOf, valuesOf, type ProfileForm, type ProfileValues } from './profileForm';

/** How long Save waits for a photo that is still on its way. */
const PHOTO_WAIT_MS = 8000;

function waitForPhoto(photo: ProfilePhoto): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PHOTO_WAIT_MS);
    void photo.settled().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

interface Editing {
  /** The profile as it was when the form opened. */
  before: Me;
  form: ProfileForm;
  photo: ProfilePhoto;
  onSaved?: () => void;
}

export function useSaveProfile({ before, form, photo, onSaved }: Editing) {
  const { t } = useTranslation('profile');
  const [saving, setSaving] = useState(false);
  // State changes only at the next render, and a second tap can come sooner.
  const pressed = useRef(false);

  function finish(saved: Me) {
    // A photo that may still get through stays in the draft for Edit profile.
    const unsent = photo.error?.refused ? undefined : usePhotoDraft.getState().unsent;
    const earned = saved.points - before.points;
    const completed = missingProfileSteps(before).length > 0 && missingProfileSteps(saved).length === 0;

    clearDraft({ unsent });
    setMe(saved);
    onSaved?.();

    if (completed && earned > 0) celebrate(earned);
    if (unsent) showToast(t('savedWithoutPhoto'), { tone: 'warning' });
    else if (before.setupDone) showToast(t('saved'));
  }

  async function send(values: ProfileValues) {
    await waitForPhoto(photo);
    const { chosen } = usePhotoDraft.getState();
    const body = { ...updateOf(values, valuesOf(before)), photoId: chosen && chosen.photo.id };
    try {
      finish(await call('updateMe', { body }));
    } catch (error) {
      if (!toApiError(error).fields.photoId) return showRefusal(form, error);
      // The server sweeps uploads that wait too long for a profile.
      updatePhotoDraft({ chosen: undefined, unsent: chosen?.source });
      form.setError('root', { message: t('photo.expired') });
    }
  }

  function save() {
    if (pressed.current) return;
    pressed.current = true;
    setSaving(true);
    void form
      .handleSubmit(send)()
      .finally(() => {
        pressed.current = false;
        setSaving(false);
      });
  }

  return { save, saving };
}
