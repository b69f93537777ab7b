import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const CHECK_EVERY_MS = 100;

/** Gives the function that stops the app once its requests are answered. No other connection can hold it open. */
export function stopperFor(app: FastifyInstance): () => Promise<void> {
  const open = new Set<Socket>();
  const track = (socket: Socket) => open.add(socket.on('close', () => open.delete(socket)));
  app.server.on('connection', track).on('secureConnection', track);

  function closeUnused() {
    app.server.closeIdleConnections();
    // Browsers connect ahead of need, and Node does not count such a connection as idle.
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  }

  return () => {
    const checks = setInterval(closeUnused, CHECK_EVERY_MS);
    return app.close().finally(() => clearInterval(checks));
  };
}
