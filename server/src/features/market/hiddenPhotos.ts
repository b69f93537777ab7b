import { sql } from 'drizzle-orm';
import { photos } from '../../platform';
import { listings } from './tables';

export const photoUsesInPausedListings = sql`(select count(*) from ${listings}
  where ${listings.ownerId} = ${photos.ownerId} and ${listings.status} in ('paused', 'held')
    and ${listings.photos} @> jsonb_build_array(jsonb_build_object('id', ${photos.id})))`;
