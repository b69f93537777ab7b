import { sql, type SQL } from 'drizzle-orm';
import { photos } from '../../platform';
import { targetGone } from './serving/targets';
import { adCampaigns, adVersions } from './tables';

const { id, state, startsAt, endsAt, totalViews, totalCap } = adCampaigns;

export const photoUsesInStoppedAds = (now: SQL) => sql`(select count(*)
  from ${adVersions} join ${adCampaigns} on ${id} = ${adVersions.adId}
  where ${photos.ownerId} is null and ${adVersions.photoId} = ${photos.id}
    and (${state} <> 'live' or ${adVersions.retiredAt} is not null or ${startsAt} > ${now} or ${endsAt} <= ${now}
      or ${totalViews} >= ${totalCap} or ${targetGone(now)}))`;
