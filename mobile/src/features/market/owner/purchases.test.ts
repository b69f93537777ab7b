import AsyncStorage from '@react-native-async-storage/async-storage';
import { billing } from '@/services/billing';
import { endSession, startSession } from '@/store/session';
import { member, serve } from '../../../../test/server';
import { promoteListing, sendReceipts } from './purchases';
import { changeReceipts } from './receipts';

const buy = jest.spyOn(billing, 'purchasePromotion');
const { id } = member(1);
const refusal = (status, code) => [status, { error: { code, message: code } }];

/** `faults` answers the next call to each address in the server's place. */
function server(faults = {}) {
  const held = { credits: new Set(), promoted: [] };
  serve(({ line, body }) => {
    const fault = faults[line];
    delete faults[line];
    if (fault) return fault;
    if (line === 'GET /me/promotion-credits') return [200, { credits: held.credits.size }];
    if (line === 'POST /me/promotion-credits') return held.credits.add(body.receipt) && [204];
    if (!line.endsWith('/promote')) return [200, { done: false }];
    held.credits.delete(body.receipt ?? [...held.credits][0]);
    held.promoted.push(line.split('/')[2]);
    return [200, { promotedUntil: '2030-01-16T12:00:00Z' }];
  });
  return held;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await startSession('token', member(1));
  buy.mockReset().mockResolvedValue({ result: 'purchased', receipt: 'paid' });
});

it.each(['cancelled', 'failed'])('sends nothing for a %s purchase', async (result) => {
  const held = server();
  buy.mockResolvedValue({ result });
  await promoteListing('bike');
  expect([held, await changeReceipts(id)]).toEqual([{ credits: new Set(), promoted: [] }, []]);
});

it('buys once for two taps, and for a tap while the receipt is still on its way', async () => {
  const held = server({ 'POST /me/promotion-credits': refusal(429, 'too_fast') });
  await Promise.all([promoteListing('bike'), promoteListing('bike')]);
  await promoteListing('bike');
  expect([buy.mock.calls.length, held.promoted, await changeReceipts(id)]).toEqual([1, ['bike'], []]);
});

it.each([400, 409, 429])('keeps a receipt that is answered %i until the server takes it', async (status) => {
  const held = server({ 'POST /me/promotion-credits': refusal(status, 'any') });
  await promoteListing('bike');
  expect(await changeReceipts(id)).toMatchObject([{ receipt: 'paid' }]);
  await sendReceipts(id);
  expect([held.credits.size + held.promoted.length, await changeReceipts(id)]).toEqual([1, []]);
});

it('leaves the credit with the server when the listing has gone, and uses it for the next', async () => {
  const held = server({ 'POST /listings/bike/promote': refusal(404, 'listing_gone') });
  await promoteListing('bike');
  expect(await changeReceipts(id)).toEqual([]);
  await promoteListing('lamp');
  expect([buy.mock.calls.length, held.promoted]).toEqual([1, ['lamp']]);
});

it('keeps a purchase that the store completes after Sign out, for its own account alone', async () => {
  const held = server();
  buy.mockImplementation(async () => {
    await endSession('signOut');
    await startSession('other', member(2));
    return { result: 'purchased', receipt: 'late' };
  });
  await promoteListing('bike');
  await sendReceipts(member(2).id);
  expect(held).toEqual({ credits: new Set(), promoted: [] });

  await startSession('again', member(1));
  await endSession('revoked');
  await startSession('and again', member(1));
  await sendReceipts(id);
  await endSession('signOut');
  expect([held.promoted, await AsyncStorage.getAllKeys()]).toEqual([['bike'], []]);
});
