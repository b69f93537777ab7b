import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiPages } from '@/services/api';
import { formatPrice } from '@/shared/format';
import { FieldFrame, Loading, MenuRow, QueryView, RowGroup, Sheet, ShowMore, Text } from '@/shared/ui';
import type { ProposalForm } from './proposalForm';

type Target = { id: string; title: string } | null;

function TargetChoices({ onPick }: { onPick: (listing: Target) => void }) {
  const { t } = useTranslation('advertise');
  const listings = useApiPages('listMyListings', { query: {} });
  const onSale = listings.items.filter(({ status }) => status === 'active');
  if (listings.awaitsFresh) return <Loading />;
  return (
    <>
      <MenuRow icon="person-outline" label={t('myProfile')} chevron={false} onPress={() => onPick(null)} />
      <QueryView query={listings}>
        {() => (
          <>
            {onSale.map((listing) => (
              <MenuRow
                key={listing.id}
                icon="pricetag-outline"
                label={listing.title}
                hint={formatPrice(listing.price, listing.currency)}
                chevron={false}
                onPress={() => onPick(listing)}
              />
            ))}
            <ShowMore query={listings} />
            {onSale.length === 0 && !listings.hasNextPage && <Text tone="secondary">{t('noListings')}</Text>}
          </>
        )}
      </QueryView>
    </>
  );
}

/** The member's profile, or one of their listings. */
export function TargetField({ form }: { form: ProposalForm }) {
  const { t } = useTranslation('advertise');
  const [choosing, setChoosing] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'listingId' });
  const title = useWatch({ control: form.control, name: 'listingTitle' });

  function pick(listing: Target) {
    form.setValue('listingTitle', listing?.title ?? '');
    form.setValue('listingId', listing?.id ?? null, { shouldValidate: true });
    setChoosing(false);
  }

  return (
    <FieldFrame label={t('fields.target')} error={fieldState.error?.message}>
      <RowGroup>
        <MenuRow
          icon={field.value ? 'pricetag-outline' : 'person-outline'}
          label={field.value ? title : t('myProfile')}
          value={t('change')}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {choosing && (
        <Sheet title={t('fields.target')} onClose={() => setChoosing(false)}>
          <TargetChoices onPick={pick} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
