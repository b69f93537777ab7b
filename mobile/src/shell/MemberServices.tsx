import { AdEventSender } from '@/features/ads';
import { ChatUpdates } from '@/features/chat';
import { PositionConsent } from '@/features/distance';
import { EscrowUpdates } from '@/features/escrow';
import { PurchaseDelivery } from '@/features/market';
import { NoticeUpdates } from '@/features/notices';
import { Notifications } from '@/services/push';
import { LiveUpdates } from '@/services/socket';

/** Features' background parts. They draw nothing, and run only while a set-up member is signed in. */
export function MemberServices() {
  return (
    <>
      <PurchaseDelivery />
      <PositionConsent />
      <EscrowUpdates />
      <NoticeUpdates />
      <AdEventSender />
      <LiveUpdates />
      <ChatUpdates />
      <Notifications />
    </>
  );
}
