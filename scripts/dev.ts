import { spawn } from 'node:child_process';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { AD_REPORT_PAGE, API_PREFIX } from '@marketplace/contract';
import { createProxyServer } from 'httpxy';
import { freePort } from './freePort';

/** What the server answers itself. Every other address is one of the app's screens or files, which Metro serves. */
const SERVER_PATHS = [
  `${API_PREFIX}/`,
  `${AD_REPORT_PAGE}/`,
  '/terms',
  '/privacy',
  '/data-deletion',
  '/manifest',
  '/community-icon/',
  '/.well-known/',
];

const port = Number(process.env.PORT ?? 3000);
const [serverPort, metroPort] = [await freePort(), await freePort()];

const children = [
  spawn('tsx', ['watch', '--clear-screen=false', 'server/src/cli.ts', 'demo'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT: String(serverPort), PUBLIC_URL: `http://localhost:${port}` },
  }),
  spawn('expo', ['start', '--localhost', '--port', String(metroPort)], {
    cwd: 'mobile',
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
];

// The web app expects its server at its own origin, so one address stands in front of both.
const proxy = createProxyServer({});
const targetOf = ({ url = '' }: IncomingMessage) => ({
  target: SERVER_PATHS.some((path) => url.startsWith(path))
    ? `http://127.0.0.1:${serverPort}`
    : `http://localhost:${metroPort}`,
});
createServer((request, response) => {
  proxy.web(request, response, targetOf(request)).catch(() => response.destroy());
})
  .on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, targetOf(request), head).catch(() => socket.destroy());
  })
  .listen(port, '127.0.0.1');

process.on('exit', () => children.forEach((child) => child.kill()));
for (const child of children) child.on('exit', (code) => process.exit(code));
process.on('SIGTERM', () => process.exit());
