import { AdEventSender } from '@/features/ads';
import { EscrowUpdates } from '@/features/escrow';
import { PurchaseDelivery } from '@/features/market';

/** Features' background parts. They draw nothing, and run only while a set-up member is signed in. */
export function MemberServices() {
  return (
    <>
      <PurchaseDelivery />
      <EscrowUpdates />
      <AdEventSender />
    </>
  );
}
