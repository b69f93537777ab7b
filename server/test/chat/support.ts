import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';

/** A member with an open socket in one conversation. */
export async function join(member, conversationId) {
  const socket = await member.connect();
  const params = { id: conversationId };

  /** Sends a frame, and gives the `message` or `error` frame that answers it. */
  function say(body, extra = {}) {
    const frame = { type: 'send', conversationId, kind: 'text', body, clientId: randomUUID(), ...extra };
    const from = socket.frames.length;
    socket.send(frame);
    return vi.waitFor(
      () => {
        const answer = socket.frames.slice(from).find(({ clientId }) => clientId === frame.clientId);
        if (!answer) throw new Error(`No answer to ${frame.clientId}`);
        return answer;
      },
      { timeout: 30_000, interval: 5 },
    );
  }

  const history = async (query = {}) =>
    (await member.call('listMessages', { params, query: { limit: 100, ...query } })).items.reverse();

  return {
    ...member,
    socket,
    say,
    history,
    bodies: async (query) => (await history(query)).map(({ body }) => body),
    unread: async () => (await member.call('countUnread')).count,
    chats: async () => (await member.call('listConversations')).items,
  };
}

export const open = (member, partner, listingId) =>
  member.call('openConversation', { body: { memberId: partner.id, listingId } });

/** Two new members, both connected to their conversation. */
export async function pair(server, otherServer = server) {
  const [one, other] = [await server.member('Ana'), await otherServer.member('Ben')];
  const { id } = await open(one, other);
  return { id, params: { id }, ana: await join(one, id), ben: await join(other, id) };
}

export const sell = (member, title = 'Road bike') =>
  member.call('createListing', {
    body: { title, type: 'product', category: 'home', price: 5000, currency: 'USD' },
  });
