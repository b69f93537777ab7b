import { refreshTopics } from '@/services/api';
import { useSocketFrame } from '@/services/socket';

/** Keeps every escrow on screen current, with its news in Chats and the points that a sale earns. */
export function EscrowUpdates() {
  useSocketFrame('escrowState', () => void refreshTopics('escrows', 'chats', 'points'));
  useSocketFrame('statement', () => void refreshTopics('escrows'));
  return null;
}
