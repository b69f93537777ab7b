import type { PushNotice } from '@marketplace/contract';

/** What an adapter for a push vendor has to offer. */
export interface PushService {
  /** Starts notifications for the device that this token stands for. */
  register(token: string): Promise<void>;
  /** Returns the way to stop listening. */
  onNotification(handler: (notice: PushNotice) => void): () => void;
}
