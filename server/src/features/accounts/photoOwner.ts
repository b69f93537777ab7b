import { sql } from 'drizzle-orm';
import { photos } from '../../platform';
import { users } from './tables';

export const photoOwnerIsVisible = sql`(select ${users.visible} from ${users} where ${users.id} = ${photos.ownerId})`;
