import { topic, type Context } from '../../../platform';

export const campaignChanges = topic<null>('ads');

/** A capped ad's counts after a view. They are totals, so a repeated or late message does no harm. */
export interface Progress {
  adId: string;
  totalViews: number;
  day: string;
  viewsThatDay: number;
}
export const campaignProgress = topic<Progress[]>('adViews');

/** Call after any change to a campaign. Every instance then serves from the new state. */
export const adsChanged = (ctx: Context) => ctx.bus.publish(ctx, campaignChanges, null);
