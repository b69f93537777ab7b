import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import { confirmDiscard, haptic, Notice, Screen, showRefusal, showToast, useContractForm } from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';
import { deviceCurrency } from '../CurrencyButton';
import { PromotionSwitch } from '../owner/PromotionCard';
import { promoteListing } from '../owner/purchases';
import { ListingFields } from './ListingFields';
import { blankDraft, listingForm, type ListingDraft } from './listingForm';
import { SubmitBar } from './SubmitBar';

const useSaved = createAccountStore<{ draft?: ListingDraft; lastCurrency?: string }>(
  'listingDraft',
  () => ({}),
);

const freshDraft = () => blankDraft(useSaved.getState().lastCurrency ?? deviceCurrency());

/** A photo that is still uploading is left out, since its file may not outlive a restart. */
function keepDraft(typed: ListingDraft) {
  const photoIds = typed.photoIds.filter(({ id }) => id);
  const started = Boolean(typed.title || typed.price || typed.description || photoIds.length);
  useSaved.setState({ draft: started ? { ...typed, photoIds } : undefined });
}

export function NewListingScreen() {
  const { t } = useTranslation('market');
  const [restored, setRestored] = useState(useSaved.getState().draft);
  const [promote, setPromote] = useState(false);
  const form = useContractForm(listingForm, { defaultValues: restored ?? freshDraft() });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keepDraft(values) }),
    [form],
  );

  const create = useApiMutation('createListing', {
    onError: (error) => showRefusal(form, error),
    onSuccess(listing) {
      form.reset(blankDraft(listing.currency));
      useSaved.setState({ draft: undefined, lastCurrency: listing.currency });
      haptic('success');
      showToast(t('editor.published'));
      router.replace(`/listing/${listing.id}`);
      if (promote) void promoteListing(listing.id);
    },
  });

  async function startOver() {
    if (!(await confirmDiscard())) return;
    form.reset(freshDraft());
    setRestored(undefined);
  }

  return (
    <Screen
      scroll
      closes
      title={t('editor.newTitle')}
      footer={
        <SubmitBar
          form={form}
          label={t('editor.publish')}
          busy={create.isPending}
          onValid={(body) => create.mutate({ body })}
        />
      }
    >
      {restored && (
        <Notice
          message={t('editor.draftKept')}
          action={{ label: t('editor.startOver'), onPress: () => void startOver() }}
        />
      )}
      <ListingFields form={form} />
      <PromotionSwitch value={promote} onChange={setPromote} />
    </Screen>
  );
}
