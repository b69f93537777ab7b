import {
  DISPUTE_TEXT,
  findEscrowStep,
  type Escrow,
  type EscrowParty,
  type PartyAction,
  type PaymentResult,
} from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call, toastError } from '@/services/api';
import { startPayment } from '@/services/payment';
import { formatPrice } from '@/shared/format';
import { confirm, haptic, promptText } from '@/shared/ui';

type ConfirmedAction = Exclude<PartyAction, 'pay' | 'dispute'>;

/** Asks what each action needs to ask, and sends it at once or not at all. */
export function useEscrowActions(escrow: Escrow, party: EscrowParty) {
  const { t } = useTranslation(['escrow', 'common']);
  const [payment, setPayment] = useState<PaymentResult>();
  const params = { id: escrow.id };

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(action: 'pay' | ConfirmedAction) {
      if (action === 'pay') {
        setPayment(undefined);
        setPayment(await startPayment(escrow.id));
      } else {
        await call(`${action}Escrow`, { params });
        haptic('success');
      }
    },
    onError: toastError,
  });

  const dispute = () =>
    promptText({
      title: t('dispute.title'),
      message: t('dispute.message'),
      label: t('dispute.label'),
      submitLabel: t('dispute.submit'),
      limits: DISPUTE_TEXT,
      onSubmit: (reason) => call('disputeEscrow', { params, body: { reason } }),
    });

  async function confirmAndSend(action: ConfirmedAction) {
    const question = findEscrowStep(escrow.state, action, party)?.next === 'refunded' ? 'refund' : action;
    const agreed = await confirm({
      title: t(`questions.${question}.title`, { amount: formatPrice(escrow.amount, escrow.currency) }),
      message: t(`questions.${question}.message`),
      confirmLabel: t(`questions.${question}.yes`),
      cancelLabel: t('common:notNow'),
      destructive: action === 'cancel',
    });
    if (agreed) mutate(action);
  }

  function act(action: PartyAction) {
    if (action === 'pay') mutate(action);
    else if (action === 'dispute') dispute();
    else void confirmAndSend(action);
  }

  return {
    act,
    running: isPending ? variables : undefined,
    /** How the last payment ended, while the escrow is not yet funded. */
    payment: escrow.state === 'requested' ? payment : undefined,
  };
}
