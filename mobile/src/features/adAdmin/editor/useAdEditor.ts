import { AD_PAST_STATEMENTS, type AdminAd } from '@marketplace/contract';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { createDrafts, useEditor } from '@/features/editing';
import { call, toApiError } from '@/services/api';
import { confirm, haptic, showToast } from '@/shared/ui';
import { adFormSchema, blankValues, FIELDS_IN_ORDER, valuesOf, type AdValues } from './adForm';

const drafts = createDrafts<AdValues>('adDrafts');

function quote(field: keyof AdValues, values: AdValues) {
  const value = values[field === 'cityId' ? 'cityName' : field];
  if (typeof value !== 'string' || field === 'photoId') return undefined;
  return field === 'startsAt' || field === 'endsAt' ? value.replace('T', ' ') : value;
}

/** The state of an editor, for a new ad or for the one loaded. */
export function useAdEditor(loaded: AdminAd | undefined) {
  const { t } = useTranslation('adAdmin');
  const firstState = useRef<'live' | 'draft'>('live');
  const editor = useEditor({
    drafts,
    record: loaded,
    idOf: ({ id }) => id,
    valuesOf: (ad) => (ad ? valuesOf(ad) : blankValues()),
    schema: adFormSchema,
    together: {
      photoId: ['imageUrl', 'unsentPicture'],
      link: ['linkKind', 'targetTitle'],
      cityId: ['cityName'],
      price: ['currency'],
    },
    create: (body) => call('createAd', { body: { ...body, state: firstState.current } }),
    update: (body, { id }) =>
      call('updateAd', { params: { id }, body }).catch(async (error: unknown) => {
        const { code, message } = toApiError(error);
        const question = {
          title: t('restate.title'),
          message: `${message}.`,
          confirmLabel: t('restate.confirm'),
        };
        if (code !== AD_PAST_STATEMENTS || !(await confirm(question))) throw error;
        return call('updateAd', { params: { id }, body: { ...body, restate: true } });
      }),
    reread: ({ id }) => call('getAdminAd', { params: { id } }),
    clashes: (theirs) =>
      Object.fromEntries(
        FIELDS_IN_ORDER.map((field) => [
          field,
          { label: t(`fields.${field}`), theirs: quote(field, theirs) },
        ]),
      ),
    onSaved(_, wasNew) {
      haptic('success');
      showToast(t(wasNew ? `done.${firstState.current}` : 'done.saved'));
    },
    leave: ({ id }) => router.dismissTo(`/admin/ads/${id}`),
  });

  /** `state` is for a new ad; an edit never changes it. */
  function save(state: 'live' | 'draft') {
    firstState.current = state;
    return editor.save();
  }

  return { ...editor, save };
}
