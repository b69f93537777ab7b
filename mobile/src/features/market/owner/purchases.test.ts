import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { ApiError, call } from '@/services/api';
import { billing } from '@/services/billing';
import { endSession, startSession } from '@/store/session';
import { member } from '../../../../test/server';
import { PurchaseDelivery } from './PurchaseDelivery';
import { promoteListing, sendPurchases, usePurchases } from './purchases';

jest.mock('@/services/api', () => ({ ...jest.requireActual('@/services/api'), call: jest.fn() }));
jest.mock('./listingCache');

const buy = jest.spyOn(billing, 'purchasePromotion');
const unspent = () => usePurchases.getState().unspent;
const refuseOnce = (status, code) => call.mockRejectedValueOnce(new ApiError(status, code, code));
const sent = () => call.mock.calls.map(([, { params, body }]) => [params.id, body.receipt]);

beforeEach(() => {
  usePurchases.setState({ unspent: [] });
  call.mockReset().mockResolvedValue({ promotedUntil: '2030-01-16T12:00:00Z' });
  buy.mockReset().mockResolvedValue({ result: 'purchased', receipt: 'paid' });
});

it.each(['cancelled', 'failed'])('sends nothing for a %s purchase', async (result) => {
  buy.mockResolvedValue({ result });
  await promoteListing('bike');
  expect([sent(), unspent()]).toEqual([[], []]);
});

it.each([0, 401, 429, 500])('sends the same receipt again after status %i', async (status) => {
  refuseOnce(status, 'any');
  await promoteListing('bike');
  await Promise.all([sendPurchases(), sendPurchases()]);
  expect(sent()).toEqual([
    ['bike', 'paid'],
    ['bike', 'paid'],
  ]);
  expect(unspent()).toEqual([]);
});

it('forgets a receipt that the server already has', async () => {
  refuseOnce(409, 'receipt_spent');
  await promoteListing('bike');
  expect(unspent()).toEqual([]);
});

it('spends on the next listing a purchase whose own listing has gone', async () => {
  refuseOnce(404, 'listing_gone');
  await promoteListing('bike');
  await sendPurchases();
  await promoteListing('lamp');
  expect(sent()).toEqual([
    ['bike', 'paid'],
    ['lamp', 'paid'],
  ]);
  expect(buy).toHaveBeenCalledTimes(1);
});

it('keeps an unsent receipt over Sign out, for its own account only and until it is spent', async () => {
  await startSession('first', member(1));
  refuseOnce(0, 'unreachable');
  await promoteListing('bike');
  await endSession('signOut');

  await startSession('other', member(2));
  expect(unspent()).toEqual([]);
  await endSession('signOut');

  await startSession('again', member(1));
  await sendPurchases();
  expect(sent()).toEqual([
    ['bike', 'paid'],
    ['bike', 'paid'],
  ]);
  await endSession('signOut');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps a purchase that the store completes after the session has expired', async () => {
  await startSession('first', member(1));
  buy.mockImplementation(async () => {
    await endSession('expiry');
    return { result: 'purchased', receipt: 'late' };
  });
  await promoteListing('bike');
  expect([sent(), unspent()]).toEqual([[], []]);

  await startSession('again', member(1));
  await sendPurchases();
  expect(sent()).toEqual([['bike', 'late']]);
});

it('clears an empty record that was saved earlier, so that Sign out leaves no trace', async () => {
  const { id } = member(3);
  await AsyncStorage.clear();
  await AsyncStorage.setItem(`account.${id}.promotionPurchases`, '{"state":{"unspent":[]},"version":0}');
  await startSession('first', member(3));
  renderHook(PurchaseDelivery).unmount();
  await endSession('signOut');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
