import type { Escrow, EscrowState } from '@marketplace/contract';
import { type ApiResponse, fetchAfresh, invalidate, queryClient, queryKey } from '@/services/api';
import { useSocketFrame } from '@/services/socket';

const keyOf = (id: string) => queryKey('getEscrow', { params: { id } });

export function refreshEscrow(id: string, state?: EscrowState): void {
  void fetchAfresh(keyOf(id));
  void invalidate('listEscrows');
  if (state === 'released') void invalidate('getMe', 'getLeaderboard', 'listPointHistory');
}

/** Shows the answer to an action at once. It may already be behind a frame, so it is fetched again too. */
export function showEscrow(escrow: Escrow): void {
  queryClient.setQueryData<ApiResponse<'getEscrow'>>(keyOf(escrow.id), escrow);
  refreshEscrow(escrow.id, escrow.state);
}

/** Keeps every escrow on screen current. */
export function EscrowUpdates() {
  useSocketFrame('escrowState', ({ escrowId, state }) => refreshEscrow(escrowId, state));
  return null;
}
