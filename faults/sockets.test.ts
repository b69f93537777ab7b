import { expect, onTestFinished, test, vi } from 'vitest';
import { makeMany, residentMegabytes, useInstallation } from './support/installation';
import { Phone } from './support/phone';
import { seeded } from '../scripts/random';

const SOCKETS = 5000;
const MAX_MEGABYTES = 400;
const BACK_WITHIN_MS = 30_000;

const site = useInstallation(1);

test(`one process holds ${SOCKETS} sockets in under ${MAX_MEGABYTES} MB, and all are back within 30 s of a restart`, async () => {
  const [server] = site.servers;
  const random = seeded(5);
  const phones = await makeMany(SOCKETS, async () => new Phone(site, await site.signIn(), random));
  onTestFinished(() => phones.forEach((phone) => phone.switchOff()));
  const untilConnected = (count, timeout) =>
    vi.waitFor(() => expect(phones.filter(({ connected }) => connected).length).toBe(count), {
      timeout,
      interval: 100,
    });

  for (const phone of phones) phone.connect();
  await untilConnected(SOCKETS, 60_000);
  const before = await residentMegabytes(server.pid);

  const stoppedAt = performance.now();
  expect(await server.stop(), server.output.slice(-2000)).toBe(0);
  await untilConnected(0, 5000);
  await server.start();
  await untilConnected(SOCKETS, BACK_WITHIN_MS);
  const backAfterMs = performance.now() - stoppedAt;
  const after = await residentMegabytes(server.pid);

  console.log(
    `${before} MB before the restart and ${after} MB after; all back in ${(backAfterMs / 1000).toFixed(1)} s`,
  );
  expect(Math.max(before, after)).toBeLessThan(MAX_MEGABYTES);
  expect(backAfterMs).toBeLessThan(BACK_WITHIN_MS);
});
