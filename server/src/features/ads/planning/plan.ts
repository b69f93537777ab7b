import { giveWay, mapGivingWay } from './giveWay';
import { cutIntoLots, type Lot } from './lots';
import { supplyOf, type Booking, type Supply } from './supply';
import type { Traffic } from './traffic';
import { sumOf } from './week';

export interface Plan extends Supply {
  /** The views still owed. */
  owed: number;
  /**
   * The share of the expected traffic that it takes to finish, beside the bookings that it competes with.
   * At 0.5 it would finish on half of it, and above 1 someone falls short.
   */
  load: number;
  /** How many of the owed views it should get. */
  expected: number;
}

/** A booking's demand on the lots, and the working figures of sharing them out. */
interface Claim extends Supply {
  owed: number;
  demand: number;
  weight: number;
  received: number;
  load: number;
}

const ROUNDS = 100;
/** The rounds end early once no load changes by more than this share. */
const SETTLED = 0.0001;
/** Keeps a weight within what a number can hold after all the rounds. */
const LARGEST_STEP = 30;
/** Loads this close count as equal, and the scarcer audience then goes first. */
export const EQUAL_LOAD = 0.9;

/** With equal audiences, the booking that was sold first. */
export const scarcestFirst = (one: Supply, other: Supply) =>
  one.matching - other.matching || Number(one.booking.publishedAt) - Number(other.booking.publishedAt);

/**
 * Splits each lot by weight, and raises the weight of whoever got too little, until bookings that compete are
 * served in equal proportion. This is proportional response, and it ends near the allocation that delivers most.
 */
async function balance(claims: Claim[], lots: Lot<Claim>[]): Promise<void> {
  for (let round = 0; round < ROUNDS; round++) {
    await giveWay();
    for (const claim of claims) claim.received = 0;
    for (const lot of lots) {
      let weights = 0;
      for (const claim of lot.claims) weights += claim.weight;
      for (const claim of lot.claims) claim.received += lot.views * (claim.weight / weights);
    }
    if (
      claims.every(
        ({ demand, received, load }) => Math.abs((demand / received || 0) - load) <= load * SETTLED,
      )
    )
      return;
    for (const claim of claims) {
      claim.load = claim.demand / claim.received || 0;
      claim.weight *= Math.min(Math.max(claim.load, 1 / LARGEST_STEP), LARGEST_STEP);
    }
  }
}

/** Hands out oversold lots as serving will, scarcest audience first, each from where it is least in the way. */
async function ration(claims: Claim[], lots: Lot<Claim>[]): Promise<void> {
  const left = lots
    .map(({ views, claims: all }) => {
      const highest = all.reduce((most, { load }) => Math.max(most, load), 0);
      return { views, rivals: new Set(all.filter(({ load }) => load > 1 && load >= highest * EQUAL_LOAD)) };
    })
    .filter(({ rivals }) => rivals.size > 0);
  for (const claim of claims.filter(({ load }) => load > 1).sort(scarcestFirst)) {
    await giveWay();
    claim.received = 0;
    for (const lot of left
      .filter(({ rivals }) => rivals.has(claim))
      .sort((a, b) => a.rivals.size - b.rivals.size)) {
      const taken = Math.min(lot.views, claim.demand - claim.received);
      claim.received += taken;
      lot.views -= taken;
      lot.rivals.delete(claim);
    }
  }
}

async function shareOut(bookings: Booking[], traffic: Traffic, now: number) {
  const claims = await mapGivingWay(bookings, (booking): Claim => {
    const owed = Math.max(booking.totalCap - booking.totalViews, 0);
    return { owed, demand: 0, weight: 1, received: 0, load: 0, ...supplyOf(booking, traffic, now) };
  });
  const wanting = claims.filter(({ owed, reachable }) => owed > 0 && reachable > 0);
  const lots = await cutIntoLots(wanting, traffic);
  // Lots hold whole hours and may be a sample, so each booking asks for its share of them and not a number.
  for (const lot of lots) {
    for (const claim of lot.claims) claim.demand += (lot.views * possible(claim)) / claim.matching;
  }
  await balance(wanting, lots);
  return { claims, lots };
}

const possible = ({ owed, reachable }: Claim) => Math.min(owed, reachable);
const granted = (claim: Claim) => possible(claim) * (claim.load > 1 ? claim.received / claim.demand : 1);

/** Plans the bookings' remaining views against the expected traffic. */
export async function planBookings(bookings: Booking[], traffic: Traffic, now: number): Promise<Plan[]> {
  const { claims, lots } = await shareOut(bookings, traffic, now);
  await ration(claims, lots);
  return claims.map((claim) => ({
    ...claim,
    load: claim.reachable > 0 ? Math.max(claim.load, possible(claim) / claim.reachable) : Infinity,
    expected: granted(claim),
  }));
}

/** The most views that these bookings can have between them. */
export const mostDeliverable = async (bookings: Booking[], traffic: Traffic, now: number) =>
  sumOf((await shareOut(bookings, traffic, now)).claims, granted);
