import type { Photo, SendFrame } from '@marketplace/contract';
import { randomId } from '@/shared/randomId';
import { createAccountStore } from './accountStore';

/** A message that the server has not confirmed. Its `clientId` never changes, so no retry can double it. */
export interface Outgoing extends Omit<SendFrame, 'type'> {
  photo?: Photo;
  /** The server's reason. A refused message waits for the member to retry or discard it. */
  refusal?: string;
}

export const useOutbox = createAccountStore('outbox', () => ({ messages: [] as Outgoing[] }));

const change = (edit: (messages: Outgoing[]) => Outgoing[]) =>
  void useOutbox.setState(({ messages }) => ({ messages: edit(messages) }));

export const queueMessage = (message: Omit<Outgoing, 'clientId' | 'refusal'>) =>
  change((messages) => [...messages, { ...message, clientId: randomId() }]);

export const dropMessage = (clientId: string) =>
  change((messages) => messages.filter((message) => message.clientId !== clientId));

const setRefusal = (clientId: string, refusal?: string) =>
  change((messages) => messages.map((each) => (each.clientId === clientId ? { ...each, refusal } : each)));

export const refuseMessage = (clientId: string, reason: string) => setRefusal(clientId, reason);
export const retryMessage = (clientId: string) => setRefusal(clientId, undefined);
