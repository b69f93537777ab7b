import type { ListingDetail } from '@marketplace/contract';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '@/features/editing';
import { Button, Notice, usePicked } from '@/shared/ui';
import { useMe } from '@/store/session';
import { PromotionCard, PromotionSwitch } from '../owner/PromotionCard';
import { useOwnerActions } from '../owner/useOwnerActions';
import { WithListing } from '../WithListing';
import { ListingFields } from './ListingFields';
import { useListingEditor } from './useListingEditor';

function ListingEditor({ loaded }: { loaded?: ListingDetail }) {
  const { t } = useTranslation('market');
  const editor = useListingEditor(loaded);
  const { form, uploads, record: listing } = editor;
  const { askToDelete } = useOwnerActions(() => {
    editor.discard();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/my-listings');
  });
  const promote = usePicked(form, 'promote');
  const { errors } = form.formState;
  // These two take no focus, so their own message may be out of sight.
  const unseen = errors.title || errors.price ? undefined : (errors.photoIds ?? errors.category)?.message;

  return (
    <EditorScreen
      closes
      editor={editor}
      title={t(listing ? 'manage.edit' : 'editor.newTitle')}
      saveLabel={listing ? undefined : t('editor.publish')}
      footer={unseen && <Notice tone="warning" message={unseen} />}
    >
      <ListingFields form={form} uploads={uploads} />
      {listing ? (
        <>
          <PromotionCard listing={listing} />
          <Button
            label={t('manage.delete')}
            variant="danger"
            icon="trash-outline"
            onPress={() => askToDelete(listing.id)}
          />
        </>
      ) : (
        <PromotionSwitch {...promote} />
      )}
    </EditorScreen>
  );
}

export const NewListingScreen = () => <ListingEditor />;

export function EditListingScreen() {
  const { t } = useTranslation('market');
  const me = useMe();
  return (
    <WithListing title={t('manage.edit')}>
      {(listing) =>
        listing.ownerId === me.id ? (
          <ListingEditor loaded={listing} />
        ) : (
          <Redirect href={`/listing/${listing.id}`} />
        )
      }
    </WithListing>
  );
}
