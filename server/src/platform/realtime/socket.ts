import websocket from '@fastify/websocket';
import {
  API_PREFIX,
  BEARER_SUBPROTOCOL,
  MAX_FRAME_BYTES,
  SOCKET_PATH,
  type SocketFrame,
} from '@marketplace/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { requireAccess, tokenOf } from '../http/access';
import { requestLanguage, toRefusal } from '../http/errors';
import { orNotFound, Refusal, refusals } from '../refusal';
import { FrameCounter } from './FrameCounter';
import { Connection, type Hub } from './hub';

/** Gets the frame unchecked. A thrown `Refusal` goes back as an `error` frame with the frame's `clientId`. */
export type FrameHandler = (frame: unknown, connection: Connection) => Promise<void> | void;

const envelope = z.compile(
  z.object({ type: z.string(), clientId: z.string().max(100).optional().catch(undefined) }),
);

/** Frames that one socket may have waiting on the database before the server stops reading from it. */
const MAX_FRAMES_IN_HAND = 64;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function serve(
  ctx: Context,
  connection: Connection,
  handlers: Map<string, FrameHandler>,
  counter: FrameCounter,
) {
  const { socket } = connection;
  const limit = ctx.config.RATE_LIMIT_PER_MINUTE;
  let inHand = 0;

  async function handle(data: Buffer) {
    const count = counter.add(connection.viewer.id, data.length);
    // Even a refusal takes reading the frame.
    if (count > 2 * limit) return socket.terminate();
    const frame = parseJson(data.toString());
    const { type = '', clientId } = envelope.safeParse(frame).data ?? {};
    if (++inHand === MAX_FRAMES_IN_HAND) socket.pause();
    try {
      if (count > limit) throw new Refusal(refusals.tooFast);
      await orNotFound(handlers.get(type), refusals.malformed)(frame, connection);
    } catch (error) {
      const { code, message } = toRefusal(error, ctx.log).toBody(connection.language).error;
      connection.reply<SocketFrame>({ type: 'error', clientId, code, message });
    }
    if (inHand-- === MAX_FRAMES_IN_HAND) socket.resume();
  }

  socket.on('message', (data: Buffer) => {
    if (socket.readyState === socket.OPEN) void handle(data);
  });
}

export async function registerSocket(
  app: FastifyInstance,
  ctx: Context,
  hub: Hub,
  frames: Record<string, FrameHandler>,
) {
  const handlers = new Map(Object.entries(frames)).set('ping', (_, connection) =>
    connection.reply({ type: 'pong' }),
  );

  const counter = new FrameCounter();
  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      handleProtocols: (offered) => (offered.has(BEARER_SUBPROTOCOL) ? BEARER_SUBPROTOCOL : false),
    },
    // `ws` has already closed the socket with the right code, such as 1009 for a frame that is too large.
    errorHandler: () => undefined,
    preClose(done) {
      hub.close();
      this.websocketServer.close(() => done());
    },
  });

  // The plugin closes a refused handshake only if it got as far as the plugin's own hook, and Node never does.
  app.addHook('onError', (request, reply, _error, done) => {
    if (request.headers.upgrade) reply.raw.once('finish', () => request.socket.destroy());
    done();
  });

  app.get(
    API_PREFIX + SOCKET_PATH,
    { websocket: true, preParsing: requireAccess('session') },
    (socket, request) => {
      const language = requestLanguage(request);
      const connection = new Connection(
        socket,
        request.socket,
        orNotFound(tokenOf(request)),
        orNotFound(request.viewer),
        language,
      );
      hub.add(connection);
      serve(ctx, connection, handlers, counter);
    },
  );
}
