export const POINT_REASONS = [
  'profile_complete',
  'listing_created',
  'sale_completed',
  'programme_joined',
  'admin_adjust',
] as const;
export type PointReason = (typeof POINT_REASONS)[number];

/** What each deed earns until an admin changes it. A completed sale rewards its two sides differently. */
export const DEFAULT_POINT_VALUES = {
  profileComplete: 20,
  listingCreated: 5,
  saleSeller: 50,
  saleBuyer: 10,
  programmeJoined: 10,
};
export type PointValues = typeof DEFAULT_POINT_VALUES;
export type Deed = keyof PointValues;
export const DEEDS = Object.keys(DEFAULT_POINT_VALUES) as Deed[];

export const REWARDED_LISTINGS_PER_DAY = 5;
/** Between the same two members, whoever sells, so that trading back and forth cannot farm the leaderboard. */
export const REWARDED_SALES_PER_PAIR_PER_DAY = 5;
export const MAX_POINT_VALUE = 10_000;
export const MAX_POINT_ADJUSTMENT = 100_000;

export const LEADERBOARD_SIZE = 100;
export const LEADERBOARD_PERIODS = ['week', 'all'] as const;
export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];
