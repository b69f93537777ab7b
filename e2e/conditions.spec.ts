import { doubleTap, expect, goSilent, loseAnswer, slowNetwork, test } from './support';

const health = (page) =>
  page.evaluate(() =>
    fetch('/api/health').then(
      ({ status }) => status,
      () => 'failed',
    ),
  );

test('the real conditions do to a page what they say', async ({ app }) => {
  const member = await app.member('Conditioned');
  const page = await app.visit('/api/openapi.json');

  await page.setContent('<button>Tap</button>');

  const { statuses } = await loseAnswer(page, 'health');
  expect([await health(page), await health(page)]).toEqual(['failed', 204]);
  expect(statuses).toEqual([204, 204]);

  const speedUp = await slowNetwork(page, 'crawling');
  expect(await health(page)).toBe(204);
  await speedUp();

  const heard = await page.evaluateHandle(async (token) => {
    const socket = new WebSocket('/api/ws', ['bearer', token]);
    const events = [];
    socket.onmessage = ({ data }) => events.push(JSON.parse(data).type);
    document.onclick = () => events.push('tap');
    await new Promise((opened) => (socket.onopen = opened));
    return { socket, events };
  }, member.token);
  const events = () => heard.evaluate(({ events }) => events);

  const speak = await goSilent(page);
  await heard.evaluate(({ socket }) => socket.send('{"type":"ping"}'));
  const unanswered = health(page);
  await doubleTap(page.getByRole('button'), { gapMs: 400 });
  expect(await events()).toEqual(['tap', 'tap']);
  await speak();
  expect(await unanswered).toBe('failed');
  await expect.poll(events).toContain('pong');
});
