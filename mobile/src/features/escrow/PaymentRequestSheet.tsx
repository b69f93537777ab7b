import {
  amountProblem,
  ESCROW_DESCRIPTION,
  escrowFee,
  issue,
  type ListingSummary,
  paymentRequest,
} from '@marketplace/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call } from '@/services/api';
import { formatPrice } from '@/shared/format';
import {
  Button,
  Card,
  confirmDiscard,
  FormError,
  FormField,
  MenuRow,
  MoneyField,
  readMoney,
  RowGroup,
  Sheet,
  showRefusal,
  typedMoney,
  useContractForm,
} from '@/shared/ui';
import { useOnline } from '@/store/connection';
import { Breakdown } from './Breakdown';
import { ListingChoices } from './ListingChoices';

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
  const online = useOnline();
  // Null while the member is choosing another.
  const [chosen, setChosen] = useState<ListingSummary | null>();
  const listing = chosen === undefined ? attached : chosen;
  const currency = listing?.currency ?? '';

  const form = useContractForm(
    paymentRequest.pick({ description: true }).extend({ amount: typedAmount(currency) }),
    {
      values: { amount: listing ? typedMoney(listing.price, currency) : '', description: '' },
      resetOptions: { keepDirtyValues: true },
    },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'amount' });
  const { dirtyFields, isSubmitting } = form.formState;
  const { data: amount } = typedAmount(currency).safeParse(field.value);

  const send = (to: ListingSummary) =>
    form.handleSubmit(async (terms) => {
      try {
        await call('requestPayment', { body: { ...terms, conversationId, listingId: to.id } });
        onClose();
      } catch (error) {
        showRefusal(form, error);
      }
    })();

  async function close() {
    if (!(dirtyFields.amount || dirtyFields.description) || (await confirmDiscard())) onClose();
  }

  const footer = listing && (
    <>
      <FormError form={form} />
      <Button
        label={t('request.submit')}
        busy={isSubmitting}
        disabled={!online}
        onPress={() => void send(listing)}
      />
    </>
  );

  return (
    <Sheet title={t('request.title')} onClose={() => void close()} footer={footer}>
      {!listing && <ListingChoices onChoose={setChosen} />}
      {listing && (
        <>
          <RowGroup>
            <MenuRow
              label={listing.title}
              hint={formatPrice(listing.price, currency)}
              value={t('request.change')}
              onPress={() => setChosen(null)}
            />
          </RowGroup>
          <MoneyField
            ref={field.ref}
            label={t('amount')}
            currency={currency}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
          />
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
