import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../support';

async function start() {
  const server = await startServer();
  onTestFinished(() => server.close());
  return server;
}

const openConnections = ({ app }) =>
  new Promise((resolve) => app.server.getConnections((_, count) => resolve(count)));

test('a handshake that is refused because the database is busy leaves no connection behind', async () => {
  const server = await start();
  const busy = new Error('timeout exceeded when trying to connect');
  vi.spyOn(server.ctx.db.session, 'prepareQuery').mockReturnValue({
    setToken() {
      return this;
    },
    execute: () => Promise.reject(busy),
  });
  await expect(server.as('some-token').connect()).rejects.toThrow('503');
  await vi.waitFor(async () => expect(await openConnections(server)).toBe(0), 5000);
  await server.stop();
});

test('a connection that has asked for nothing, as a browser opens ahead of need, does not delay a stop', async () => {
  const server = await start();
  const silent = connect(new URL(server.url).port, '127.0.0.1').resume();
  await vi.waitFor(async () => expect(await openConnections(server)).toBe(1));
  await Promise.all([server.stop(), once(silent, 'close')]);
  expect(await openConnections(server)).toBe(0);
});
