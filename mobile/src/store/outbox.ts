import type { Photo, SendFrame } from '@marketplace/contract';
import type { LocalPhoto } from '@/shared/photos';
import { randomId } from '@/shared/randomId';
import { createAccountStore } from './accountStore';

/** A message that the server has not confirmed. Its `clientId` never changes, so no retry can double it. */
export interface Outgoing extends Omit<SendFrame, 'type'> {
  /** A picture on the device. Its `body` is empty until it is uploaded. */
  file?: LocalPhoto;
  photo?: Photo;
  /** The server's reason. A refused message waits for the member to retry or discard it. */
  refusal?: string;
}

export const useOutbox = createAccountStore('outbox', () => ({ messages: [] as Outgoing[] }));

const change = (edit: (messages: Outgoing[]) => Outgoing[]) =>
  void useOutbox.setState(({ messages }) => ({ messages: edit(messages) }));

export const queueMessage = (message: Omit<Outgoing, 'clientId' | 'refusal'>) =>
  change((messages) => [...messages, { ...message, clientId: randomId() }]);

/** A browser stores about 5 MB for a site, and past that the whole outbox would no longer be saved. */
const MAX_SAVED_PICTURE_LENGTH = 2_500_000;

/** Whether a picture whose address holds its bytes can be saved beside those that are waiting. */
export const outboxHasRoomFor = ({ uri }: LocalPhoto) =>
  useOutbox.getState().messages.reduce((sum, { file }) => sum + (file?.uri.length ?? 0), uri.length) <=
  MAX_SAVED_PICTURE_LENGTH;

export const dropMessage = (clientId: string) =>
  change((messages) => messages.filter((message) => message.clientId !== clientId));

const amend = (clientId: string, news: (message: Outgoing) => Partial<Outgoing>) =>
  change((messages) =>
    messages.map((each) => (each.clientId === clientId ? { ...each, ...news(each) } : each)),
  );

export const markUploaded = (clientId: string, photo: Photo) =>
  amend(clientId, () => ({ body: photo.id, photo }));
export const refuseMessage = (clientId: string, refusal: string) => amend(clientId, () => ({ refusal }));

/** A picture is uploaded afresh, since the server does not keep an unsent one for long. */
export const retryMessage = (clientId: string) =>
  amend(clientId, ({ file }) => ({ refusal: undefined, ...(file && { body: '', photo: undefined }) }));
