import { sql } from 'drizzle-orm';
import { photos } from '../../platform';
import { listingOrProfileGone } from './serving/targets';
import { adCampaigns, adVersions } from './tables';

export const photoUsesInStoppedAds = sql`(select count(*)
  from ${adVersions} join ${adCampaigns} on ${adCampaigns.id} = ${adVersions.adId}
  where ${photos.ownerId} is null and ${adVersions.photoId} = ${photos.id}
    and (${adCampaigns.state} <> 'live' or ${adVersions.retiredAt} is not null or ${listingOrProfileGone}))`;
