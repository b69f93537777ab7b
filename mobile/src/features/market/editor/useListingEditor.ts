import type { ListingDetail } from '@marketplace/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useEditor } from '@/features/editing';
import { call } from '@/services/api';
import { goBack, haptic, showToast } from '@/shared/ui';
import { drafts, listingHabits, ownCurrency } from '../habits';
import { promoteListing } from '../owner/purchases';
import { blankDraft, draftOf, listingForm } from './listingForm';

export function useListingEditor(loaded: ListingDetail | undefined) {
  const { t } = useTranslation('market');
  const editor = useEditor({
    drafts,
    record: loaded,
    idOf: ({ id }) => id,
    valuesOf: (listing) => (listing ? draftOf(listing) : blankDraft(ownCurrency())),
    schema: listingForm,
    together: { price: ['currency'], photoIds: ['photos'] },
    async create(body): Promise<ListingDetail> {
      const listing = await call('createListing', { body });
      void listingHabits.setState({ lastCurrency: listing.currency });
      if (editor.form.getValues('promote')) void promoteListing(listing.id);
      editor.form.setValue('promote', false);
      return listing;
    },
    update: (body, { id }) => call('updateListing', { params: { id }, body }),
    reread: ({ id }) => call('getListing', { params: { id } }),
    clashes: ({ title, type, category, price, currency, description }) => ({
      title: { label: t('fields.title'), theirs: title },
      type: { label: t('fields.type'), theirs: t(`types.${type}`) },
      category: { label: t('fields.category'), theirs: category ? t(`categories.${category}`) : '' },
      price: { label: t('fields.price'), theirs: `${price} ${currency}` },
      description: { label: t('fields.description'), theirs: description },
      photoIds: { label: t('fields.photos') },
    }),
    onSaved({ status }, wasNew) {
      haptic('success');
      showToast(t(status === 'held' ? 'statuses.held' : wasNew ? 'editor.published' : 'editor.saved'));
    },
    leave: ({ id }) => (loaded ? goBack() : router.replace(`/listing/${id}`)),
  });
  return editor;
}
