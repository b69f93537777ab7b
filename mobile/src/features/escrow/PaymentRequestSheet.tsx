import {
  amountProblem,
  ESCROW_DESCRIPTION,
  escrowFee,
  issue,
  type ListingSummary,
  paymentRequest,
} from '@marketplace/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call, useApiQuery } from '@/services/api';
import { formatPrice } from '@/shared/format';
import {
  Button,
  Card,
  confirmDiscard,
  FormError,
  FormField,
  MenuRow,
  MoneyField,
  Notice,
  readMoney,
  RowGroup,
  Sheet,
  showRefusal,
  typedMoney,
  useContractForm,
} from '@/shared/ui';
import { Breakdown } from './Breakdown';
import { ListingChoices } from './ListingChoices';
import { usePayments } from './usePayments';

const typedAmount = (currency: string) =>
  z.string().transform((typed, context) => {
    const { amount = 0, problem = amountProblem(amount, currency) } = readMoney(typed, currency);
    if (problem) context.addIssue(issue(problem));
    return amount;
  });

interface RequestProps {
  conversationId: string;
  /** The member's own listing under discussion, which is chosen at the start. */
  attached?: ListingSummary;
  onClose: () => void;
}

export function PaymentRequestSheet({ conversationId, attached, onClose }: RequestProps) {
  const { t } = useTranslation('escrow');

  const payments = usePayments();
  // Taken once, so that nothing the buyer writes changes the terms under the seller's hands.
  const [chosen, setChosen] = useState(attached);
  const [choosing, setChoosing] = useState(!attached);
  const listing = choosing ? undefined : chosen;
  const currency = chosen?.currency ?? '';
  const otherBuyers = useApiQuery(
    'countOtherBuyers',
    { params: { id: chosen?.id ?? '' }, query: { conversationId } },
    { enabled: Boolean(chosen), gcTime: 0 },
  );

  const form = useContractForm(
    paymentRequest.pick({ description: true }).extend({ amount: typedAmount(currency) }),
    { defaultValues: { amount: chosen ? typedMoney(chosen.price, currency) : '', description: '' } },
  );
  const typed = useWatch({ control: form.control, name: 'amount' });
  const { dirtyFields, isSubmitting } = form.formState;
  const { data: amount } = typedAmount(currency).safeParse(typed);

  function choose(next: ListingSummary) {
    const otherCurrency = chosen && chosen.currency !== next.currency;
    const defaultValue = otherCurrency ? '' : typedMoney(next.price, next.currency);
    if (otherCurrency || !dirtyFields.amount) form.resetField('amount', { defaultValue });
    setChosen(next);
    setChoosing(false);
  }

  const send = (to: ListingSummary) =>
    form.handleSubmit(async (terms) => {
      try {
        await call('requestPayment', { body: { ...terms, conversationId, listingId: to.id, currency } });
        onClose();
      } catch (error) {
        showRefusal(form, error);
      }
    })();

  async function close() {
    if (!(dirtyFields.amount || dirtyFields.description) || (await confirmDiscard())) onClose();
  }

  if (!payments) {
    return (
      <Sheet title={t('request.title')} onClose={onClose}>
        <Notice tone="neutral" message={t('notSetUp')} />
      </Sheet>
    );
  }

  const footer = listing && (
    <>
      {Boolean(otherBuyers.data?.count) && <Notice tone="warning" message={t('request.alreadyPaid')} />}
      <FormError form={form} />
      <Button
        label={t('request.submit')}
        busy={isSubmitting}
        disabled={otherBuyers.isPending}
        onPress={() => void send(listing)}
      />
    </>
  );

  return (
    <Sheet title={t('request.title')} onClose={() => void close()} footer={footer}>
      {!listing && <ListingChoices onChoose={choose} />}
      {listing && (
        <>
          <RowGroup>
            <MenuRow
              label={listing.title}
              hint={formatPrice(listing.price, currency)}
              value={t('request.change')}
              onPress={() => setChoosing(true)}
            />
          </RowGroup>
          <MoneyField form={form} name="amount" label={t('amount')} currency={currency} />
          <FormField
            form={form}
            name="description"
            label={t('request.description')}
            placeholder={t('request.placeholder')}
            max={ESCROW_DESCRIPTION.max}
          />
          {amount !== undefined && (
            <Card>
              <Breakdown forSeller amount={amount} fee={escrowFee(amount)} currency={currency} />
            </Card>
          )}
        </>
      )}
    </Sheet>
  );
}
