import { AdEventSender } from '@/features/ads';
import { ChatUpdates } from '@/features/chat';
import { PositionConsent } from '@/features/distance';
import { PurchaseDelivery } from '@/features/market';
import { Notifications } from '@/services/push';
import { LiveUpdates } from '@/services/socket';

/** Features' background parts. They draw nothing, and run only while a set-up member is signed in. */
export function MemberServices() {
  return (
    <>
      <PurchaseDelivery />
      <PositionConsent />

      <AdEventSender />
      <LiveUpdates />
      <ChatUpdates />
      <Notifications />
    </>
  );
}
