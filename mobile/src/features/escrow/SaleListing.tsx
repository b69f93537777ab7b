import { type Escrow, type EscrowParty, type EscrowState, isForSale } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation, useApiQuery } from '@/services/api';
import { Button, ButtonRow, Card, flex, IconButton, Row, showToast, Text } from '@/shared/ui';
import { createAccountStore } from '@/store/accountStore';
import { Subject } from './parts';

const PAID_STATES: EscrowState[] = ['funded', 'delivered', 'released'];
const MAX_REMEMBERED = 500;

/** The escrows whose seller has answered the question. */
const useAnswered = createAccountStore('soldQuestions', () => ({ ids: [] as string[] }));

function useListing({ listingId }: Escrow) {
  const { data, error } = useApiQuery('getListing', { params: { id: listingId } }, { quiet: true });
  return error?.refused ? undefined : data;
}

/** What is being paid for, with the way to its listing while that can be opened. */
export function LinkedSubject({ escrow }: { escrow: Escrow }) {
  const { t } = useTranslation('chat');
  const listing = useListing(escrow);
  return (
    <Row gap="md">
      <View style={flex.fill}>
        <Subject escrow={escrow} />
      </View>
      {listing && (
        <IconButton icon="pricetag-outline" label={t('listing.view')} href={`/listing/${listing.id}`} />
      )}
    </Row>
  );
}

/** Only the seller knows whether the product that was paid for was the last one. */
export function SoldQuestion({ escrow, party }: { escrow: Escrow; party: EscrowParty }) {
  const { t } = useTranslation(['escrow', 'market']);
  const listing = useListing(escrow);
  const answered = useAnswered(({ ids }) => ids.includes(escrow.id));
  const answer = () =>
    useAnswered.setState(({ ids }) => ({ ids: [escrow.id, ...ids].slice(0, MAX_REMEMBERED) }));
  const update = useApiMutation('updateListing', {
    onSuccess() {
      answer();
      showToast(t('market:manage.now.sold'));
    },
  });
  const onSale = listing?.type === 'product' && isForSale(listing.status);
  if (party !== 'seller' || !PAID_STATES.includes(escrow.state) || !onSale || answered) return null;

  return (
    <Card>
      <Text variant="strong" heading={2}>
        {t('sold.question')}
      </Text>
      <Text tone="secondary">{t('sold.why')}</Text>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('market:manage.to.sold')}
          busy={update.isPending}
          onPress={() => update.mutate({ params: { id: listing.id }, body: { status: 'sold' } })}
        />
        <Button variant="secondary" label={t('sold.keep')} onPress={answer} />
      </ButtonRow>
    </Card>
  );
}
