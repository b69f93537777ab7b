import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, momentColumn } from '../database/columns';

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    /** Null once a picture belongs to the operator, as an ad's does. */
    ownerId: uuid(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    /** Of both files. Zero for those stored before sizes were counted. */
    bytes: integer().notNull().default(0),
    /** Sent in a chat or as evidence, so never public. */
    private: boolean().notNull().default(false),
    uses: integer().notNull().default(0),
    /** Nothing has used it yet, so its uploader may still preview it. */
    fresh: boolean().notNull().default(false),
    createdAt: momentColumn().notNull(),
  },
  (table) => [
    index().on(table.ownerId),
    index('photos_unused')
      .on(table.createdAt)
      .where(sql`${table.uses} = 0`),
  ],
);

/** Keeps a photo for admins and the named readers, whatever becomes of the thing that showed it. */
export const keptPhotos = pgTable(
  'kept_photos',
  {
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    /** The report, dispute or other record that needs it. */
    keeperId: uuid().notNull(),
    readerIds: uuid().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.photoId, table.keeperId] }), index().on(table.keeperId)],
);
