import { once } from 'node:events';
import { API_PREFIX, SOCKET_PATH } from '@marketplace/contract';
import sharp from 'sharp';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { apiClient } from '../../../scripts/apiClient';

export const picture = (width = 64, height = 48, background = '#3366cc') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function openSocket(url, token) {
  const socket = new WebSocket(url.replace('http', 'ws') + API_PREFIX + SOCKET_PATH, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames = [];
  const taken = new Set();
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    frames,
    /** Resolves to the close code. */
    closed,
    send: (frame) => socket.send(JSON.stringify(frame)),
    /** Waits for the first frame of this type that has not been taken yet. */
    next: (type, matches = () => true) =>
      vi.waitFor(
        () => {
          const frame = frames.find((each) => each.type === type && !taken.has(each) && matches(each));
          if (!frame) throw new Error(`No ${type} frame among ${JSON.stringify(frames)}`);
          taken.add(frame);
          return frame;
        },
        { timeout: 20_000, interval: 5 },
      ),
  };
}

/** One member's calls, uploads and socket on a test server. */
export function createClient(server, token) {
  const client = apiClient(server.url, token);
  return {
    ...client,
    token,
    upload: async (bytes) => client.upload(bytes ?? (await picture())),
    connect: () => openSocket(server.url, token),
  };
}
