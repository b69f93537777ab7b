import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;

if (!lanAddress && !process.env.PUBLIC_URL) {
  console.error('This machine is on no network that a phone could reach. Connect it, or set PUBLIC_URL.');
  process.exit(1);
}

const url = process.env.PUBLIC_URL ?? `http://${lanAddress}:${process.env.PORT ?? 3000}`;
console.log(`Anyone on this network can use the demo at ${url}, as any member but the admin.`);

const server = spawn(process.execPath, ['server/dist/cli.js', 'demo'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', ...process.env, PUBLIC_URL: url },
});
const metro = spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start', '--lan'], {
  cwd: 'mobile',
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: url, EXPO_NO_TELEMETRY: '1' },
});

const stop = () => [server, metro].forEach((child) => child.kill());
for (const child of [server, metro]) child.on('exit', stop);
process.on('SIGTERM', stop);
