import type { Me, Photo } from '@marketplace/contract';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation, usePhotoUpload, toApiError, type Uploads } from '@/services/api';
import {
  choosePhotos,
  cropPhoto,
  keepAcrossReload,
  prepareCropper,
  recoverPickedPhotos,
  type LocalPhoto,
} from '@/shared/photos';
import { announce } from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { updatePhotoDraft, usePhotoDraft } from '../draft';
import type { ProfileForm } from '../profileForm';

/** Sharp at the largest size that a portrait is shown. */
const PORTRAIT_SIDE = 640;

async function frame(picked: LocalPhoto) {
  updatePhotoDraft({ picking: false, uncropped: await keepAcrossReload(picked) });
  const cropped = await cropPhoto(picked, {
    shape: 'circle',
    maxSide: PORTRAIT_SIDE,
    keep: keepAcrossReload,
  });
  // The picture stays in the draft, so a reload opens it in the cropper.
  if (cropped === null) return;
  updatePhotoDraft({ uncropped: undefined, ...(cropped && { unsent: cropped }) });
}

async function resume() {
  const { picking, uncropped } = usePhotoDraft.getState();
  updatePhotoDraft({ picking: false, uncropped: undefined });
  const interrupted = picking ? (await recoverPickedPhotos())[0] : uncropped;
  if (interrupted) await frame(interrupted);
}

/** Takes a profile photo from the picker, or from Google, to the server. */
export function useProfilePhoto(me: Me, form: ProfileForm, uploads: Uploads) {
  const { t } = useTranslation('profile');
  const { unsent, sent } = usePhotoDraft();
  const chosen = useWatch({ control: form.control, name: 'photo' });
  const online = useOnline();

  function keep(photo: Photo, source?: LocalPhoto) {
    form.setValues({ photo });
    updatePhotoDraft({ unsent: undefined, sent: { id: photo.id, source } });
    announce(t('photo.added'));
  }
  const upload = usePhotoUpload(unsent, (photo) => keep(photo, unsent), uploads);
  const google = useApiMutation('copyGooglePhoto', { quiet: true, onSuccess: (photo) => keep(photo) });

  // A picture that can no longer be read is dropped from the draft; the text stays.
  useEffect(() => void resume().catch(() => updatePhotoDraft({ uncropped: undefined })), []);

  const retryIfUnreachable = useEffectEvent(() => upload.error?.unreachable && upload.retry());
  useEffect(() => {
    if (online) retryIfUnreachable();
  }, [online]);

  const sentUrl =
    chosen && (sent?.id === chosen.id && sent.source?.decoded ? sent.source.uri : chosen.thumbUrl);
  const url = unsent?.decoded && !upload.error?.refused ? unsent.uri : sentUrl;

  function dropUnsent() {
    google.reset();
    updatePhotoDraft({ unsent: undefined });
  }

  function copyFromGoogle() {
    dropUnsent();
    const copying = google.mutateAsync({}).then(() => undefined, toApiError);
    uploads.add(copying);
    void copying.then(() => uploads.delete(copying));
  }

  function remove() {
    dropUnsent();
    form.setValues({ photo: null });
  }

  function choose() {
    updatePhotoDraft({ picking: true });
    google.reset();
    prepareCropper();
    choosePhotos({
      title: t('photo.title'),
      onPicked: ([picked]) => void frame(picked),
      moreActions: [
        Boolean(url && me.suggestedPhotoUrl) && {
          label: t('photo.google'),
          icon: 'person-circle-outline',
          onPress: copyFromGoogle,
        },
        Boolean(url) && {
          label: t('photo.remove'),
          icon: 'trash-outline',
          destructive: true,
          onPress: remove,
        },
      ],
    });
  }

  return {
    url,
    /** From 0 to 1 while a picture is being sent. */
    progress: upload.busy ? upload.progress : undefined,
    copyingFromGoogle: google.isPending,
    error: upload.error ?? google.error,
    retry: upload.error ? upload.retry : copyFromGoogle,
    choose,
    copyFromGoogle,
    dropUnsent,
  };
}

export type ProfilePhoto = ReturnType<typeof useProfilePhoto>;
