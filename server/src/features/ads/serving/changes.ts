import { topic, type Context } from '../../../platform';

export const campaignChanges = topic<null>('ads');

/** Call after any change to a campaign. Every instance then serves from the new state. */
export const adsChanged = (ctx: Context) => ctx.bus.publish(ctx, campaignChanges, null);
