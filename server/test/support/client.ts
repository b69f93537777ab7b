import { once } from 'node:events';
import { API_PREFIX, endpoints, fillPath, SOCKET_PATH } from '@marketplace/contract';
import sharp from 'sharp';
import { vi } from 'vitest';
import { WebSocket } from 'ws';

export const picture = (width = 64, height = 48, background = '#3366cc') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function readBody(response) {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  return type.startsWith('image/') ? Buffer.from(await response.arrayBuffer()) : response.text();
}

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

/** Calls a test server over real HTTP, by the contract's endpoint names. */
export function createClient(server, token) {
  async function request(path, { method = 'GET', body, headers } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  /** Gives `{status, headers, body}`, whatever the outcome. */
  function attempt(name, { params, query = {}, body, headers } = {}) {
    const { method, path } = endpoints[name];
    const search = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined && value !== null),
    );
    return request(`${API_PREFIX}${fillPath(path, params)}${search.size ? `?${search}` : ''}`, {
      method,
      body,
      headers,
    });
  }

  /** Gives the body, and throws on a refusal. */
  async function call(name, input) {
    const { status, body } = await attempt(name, input);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  function form(bytes) {
    const body = new FormData();
    body.append('file', new Blob([bytes]), 'photo');
    return { body };
  }

  return {
    token,
    request,
    attempt,
    call,
    attemptUpload: (bytes) => attempt('uploadPhoto', form(bytes)),
    upload: async (bytes) => call('uploadPhoto', form(bytes ?? (await picture()))),
    connect: () => openSocket(server.url, token),
  };
}
