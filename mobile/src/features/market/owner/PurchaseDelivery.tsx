import { useEffect } from 'react';
import { reportCrash } from '@/shared/crashReports';
import { useOnline } from '@/store/connection';
import { useMe } from '@/store/session';
import { sendReceipts } from './purchases';

const RETRY_MS = 30_000;

/** Keeps sending the receipts that the server does not hold yet, after a restart too. */
export function PurchaseDelivery() {
  const { id } = useMe();
  const online = useOnline();

  useEffect(() => {
    if (!online) return;
    const send = () => void sendReceipts(id).catch(reportCrash);
    send();
    const timer = setInterval(send, RETRY_MS);
    return () => clearInterval(timer);
  }, [id, online]);

  return null;
}
