import { useEffect } from 'react';
import { useOnline } from '@/store/connection';
import { leaveNoEmptyRecord, sendPurchases, usePurchases } from './purchases';

const RETRY_MS = 30_000;

/** Keeps sending receipts that the server has not answered, after a restart too. */
export function PurchaseDelivery() {
  const online = useOnline();
  const waiting = usePurchases(({ unspent }) => unspent.some(({ listingId }) => listingId !== null));

  useEffect(leaveNoEmptyRecord, []);
  useEffect(() => {
    if (!online || !waiting) return;
    void sendPurchases();
    const timer = setInterval(() => void sendPurchases(), RETRY_MS);
    return () => clearInterval(timer);
  }, [online, waiting]);

  return null;
}
