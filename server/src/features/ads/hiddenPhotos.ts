import { sql } from 'drizzle-orm';
import { photos } from '../../platform';
import { adCampaigns } from './tables';

export const photoUsesInStoppedAds = sql`(select count(*) from ${adCampaigns}
  where ${photos.ownerId} is null and ${adCampaigns.photoId} = ${photos.id} and ${adCampaigns.state} <> 'live')`;
