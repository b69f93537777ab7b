import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { seeded } from '../scripts/random';
import { flat } from '../server/test/photos/pictures';
import { makeMany, residentMegabytes, useInstallation } from './support/installation';

const MEMBERS = 200;
const LISTINGS = 100_000;
const MAX_MEGABYTES = 1024;
const MAX_SLOWDOWN = 3;
const [ROUNDS, ROUND_MS] = [2, 20_000];
const MEAN_PAUSE_MS = 3000;

// Every limit is at its default.
const site = useInstallation(1, {});
const random = seeded(11);
const p99 = (times) => times.sort((a, b) => a - b)[Math.floor(times.length * 0.99)];

async function ordinaryMembers() {
  const members = await makeMany(MEMBERS, (index) => site.member(`Member ${index}`));
  const photo = await flat(400, 300).jpeg().toBuffer();
  await site.sql(`insert into listings (owner_id, type, category, price, currency, created_at, title, title_words, words)
    select users.id, 'product', 'home', n, 'EUR', now(), 'Lamp', 'lamp:1', to_tsvector('simple', repeat(' lamp', 150))
    from generate_series(1, ${LISTINGS / MEMBERS}) n, users order by n`);
  await site.sql('vacuum analyze');

  return makeMany(MEMBERS, async (index) => {
    const member = members[index];
    const { id: conversationId } = await member.call('openConversation', {
      body: { memberId: members[index ^ 1].id },
    });
    const { socket, send } = await member.connect();
    onTestFinished(() => socket.terminate());
    async function chat() {
      const clientId = crypto.randomUUID();
      const answered = new Promise((resolve) =>
        socket.on('message', function listen(data) {
          if (!data.includes(clientId)) return;
          socket.off('message', listen);
          resolve(JSON.parse(data).type);
        }),
      );
      send({ type: 'send', conversationId, kind: 'text', body: 'Is it still for sale?', clientId });
      expect(await answered).toBe('message');
    }
    const reads = ['listListings', 'listPeople', 'listConversations', 'getMe'].map(
      (name) => () => member.call(name),
    );
    return () => (random.below(50) === 0 ? member.upload(photo) : random.pick([chat, ...reads])());
  });
}

/** How long each call took. Any refusal fails the test. */
async function useFor(ms, members) {
  const times = [];
  const endsAt = performance.now() + ms;
  const use = async (act) => {
    for (
      await sleep(random.below(MEAN_PAUSE_MS));
      performance.now() < endsAt;
      await sleep(random.below(2 * MEAN_PAUSE_MS))
    ) {
      const startedAt = performance.now();
      await act();
      times.push(performance.now() - startedAt);
    }
  };
  await Promise.all(members.map(use));
  return times;
}

/** Kills the server past the cap, as a container would. */
function capMemory(server) {
  const seen = { peak: 0 };
  const timer = setInterval(async () => {
    seen.peak = Math.max(seen.peak, await residentMegabytes(server.pid).catch(() => 0));
    if (seen.peak > MAX_MEGABYTES) await server.stop('SIGKILL');
  }, 200);
  onTestFinished(() => clearInterval(timer));
  return seen;
}

test(`beside one abusive member, ${MEMBERS} others' p99 stays within ${MAX_SLOWDOWN} times, under ${MAX_MEGABYTES} MB`, async () => {
  const [server] = site.servers;
  const members = await ordinaryMembers();
  const [member, victim] = [await site.member('Abuser'), await site.member('Victim')];
  const { id } = await member.call('openConversation', { body: { memberId: victim.id } });
  const abuser = fork(new URL('support/abuser.ts', import.meta.url), [server.url, member.token, id], {
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => abuser.kill('SIGKILL'));
  await once(abuser, 'message');
  const memory = capMemory(server);
  const crashed = once(abuser, 'exit').then(() => [
    { 'the abuser lost the server': server.output.slice(-500) },
  ]);
  await useFor(5000, members);

  const [calm, abused] = [[], []];
  let answers;
  for (let round = 0; round < ROUNDS; round++) {
    calm.push(...(await useFor(ROUND_MS, members)));
    abuser.send('start');
    abused.push(...(await useFor(ROUND_MS, members)));
    abuser.send('stop');
    [answers] = await Promise.race([once(abuser, 'message'), crashed]);
  }

  console.log(
    `p99 ${p99(calm).toFixed(0)} ms alone and ${p99(abused).toFixed(0)} ms beside the abuser; at most ${memory.peak} MB`,
    answers,
  );
  expect(Object.keys(answers)).toEqual(
    expect.arrayContaining(['message invalid', 'profile 400', 'picture 201', 'picture 413', 'search 200']),
  );
  expect(site.loggedFaults()).toEqual([]);
  expect(memory.peak).toBeLessThanOrEqual(MAX_MEGABYTES);
  expect(p99(abused)).toBeLessThanOrEqual(MAX_SLOWDOWN * p99(calm));
});
