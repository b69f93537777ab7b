import type { AdminAd } from '@marketplace/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call, toApiError, usePhotoUpload } from '@/services/api';
import type { LocalPhoto } from '@/shared/photos';
import { haptic, showRefusal, showToast, useContractForm, useUnsavedGuard } from '@/shared/ui';
import { adFormSchema, blankValues, valuesOf, type AdBody } from './adForm';
import { explainMerge } from './explainMerge';
import { changesTo, mergeEdits } from './merge';

/** The state of an editor, for a new ad or for the one loaded. */
export function useAdEditor(loaded: AdminAd | undefined) {
  const { t } = useTranslation('adAdmin');
  const [base, setBase] = useState(loaded);
  const [picked, setPicked] = useState<LocalPhoto>();
  const form = useContractForm(adFormSchema, { defaultValues: loaded ? valuesOf(loaded) : blankValues() });
  const allowLeaving = useUnsavedGuard(form.formState.isDirty || picked !== undefined);
  const upload = usePhotoUpload(picked, ({ id, url }) => {
    form.setValue('imageUrl', url);
    form.setValue('photoId', id, { shouldDirty: true, shouldValidate: true });
    setPicked(undefined);
  });

  async function catchUp(stale: AdminAd) {
    const latest = await call('getAdminAd', { params: { id: stale.id } });
    const merged = mergeEdits(valuesOf(stale), form.getValues(), valuesOf(latest));
    form.reset(valuesOf(latest));
    form.reset(merged.values, { keepDefaultValues: true });
    setBase(latest);
    explainMerge(merged);
  }

  async function update(ad: AdminAd, body: AdBody) {
    try {
      const changes = changesTo(valuesOf(ad), body);
      return await call('updateAd', { params: { id: ad.id }, body: { ...changes, version: ad.version } });
    } catch (error) {
      if (toApiError(error).code !== 'stale_ad') throw error;
      await catchUp(ad);
    }
  }

  async function send(body: AdBody, state: 'live' | 'draft') {
    const saved = await (base ? update(base, body) : call('createAd', { body: { ...body, state } }));
    if (!saved) return;
    haptic('success');
    showToast(t(base ? 'done.saved' : `done.${state}`));
    allowLeaving();
    router.dismissTo(`/admin/ads/${saved.id}`);
  }

  /** `state` is for a new ad; an edit never changes it. */
  function save(state: 'live' | 'draft') {
    if (upload.busy) return showToast(t('picture.wait'), { tone: 'info' });
    void form.handleSubmit((body) => send(body, state).catch((error: unknown) => showRefusal(form, error)))();
  }

  return { form, save, picture: { picked, setPicked, upload } };
}

export type AdPicture = ReturnType<typeof useAdEditor>['picture'];
