import type { ListingDetail } from '@marketplace/contract';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/services/api';
import {
  Button,
  goBack,
  Screen,
  showRefusal,
  showToast,
  useContractForm,
  useUnsavedGuard,
} from '@/shared/ui';
import { useMe } from '@/store/session';
import { PromotionCard } from '../owner/PromotionCard';
import { useOwnerActions } from '../owner/useOwnerActions';
import { WithListing } from '../WithListing';
import { ListingFields } from './ListingFields';
import { draftOf, listingForm } from './listingForm';
import { SubmitBar } from './SubmitBar';

function Editor({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation(['market', 'common']);
  // A fresher copy than the cached one replaces only what has not been touched.
  const form = useContractForm(listingForm, {
    values: draftOf(listing),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useUnsavedGuard(isDirty || Object.keys(dirtyFields).length > 0);
  const { askToDelete } = useOwnerActions(() => {
    allowLeaving();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/my-listings');
  });
  const update = useApiMutation('updateListing', {
    onError: (error) => showRefusal(form, error),
    onSuccess() {
      showToast(t('editor.saved'));
      allowLeaving();
      goBack();
    },
  });

  return (
    <Screen
      scroll
      closes
      title={t('manage.edit')}
      footer={
        <SubmitBar
          form={form}
          label={t('common:save')}
          busy={update.isPending}
          onValid={(body) => update.mutate({ params: { id: listing.id }, body })}
        />
      }
    >
      <ListingFields form={form} />
      <PromotionCard listing={listing} />
      <Button
        label={t('manage.delete')}
        variant="danger"
        icon="trash-outline"
        onPress={() => void askToDelete(listing.id)}
      />
    </Screen>
  );
}

export function EditListingScreen() {
  const { t } = useTranslation('market');
  const me = useMe();
  return (
    <WithListing title={t('manage.edit')}>
      {(listing) =>
        listing.ownerId === me.id ? (
          <Editor listing={listing} />
        ) : (
          <Redirect href={`/listing/${listing.id}`} />
        )
      }
    </WithListing>
  );
}
