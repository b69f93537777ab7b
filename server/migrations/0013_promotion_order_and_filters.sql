DROP INDEX "listings_promoted";--> statement-breakpoint
DROP INDEX "listings_by_place";--> statement-breakpoint
DROP INDEX "listings_by_price";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "promoted_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
UPDATE "listings" SET "promoted_at" = "bought"."at"
FROM (SELECT "listing_id", max("at") AS "at" FROM "promotion_purchases" GROUP BY 1) "bought"
WHERE "bought"."listing_id" = "listings"."id";--> statement-breakpoint
CREATE INDEX "listings_by_category_place" ON "listings" USING btree ("category","lat","lng","type","currency","price","seq") WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_by_category_price" ON "listings" USING btree ("category","currency","price","type","seq") WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_promoted" ON "listings" USING btree ("promoted_at","seq","promoted_until","category","type","currency","price","lat","lng") WHERE status = 'active' and promoted_until is not null;--> statement-breakpoint
CREATE INDEX "listings_by_place" ON "listings" USING btree ("lat","lng","type","currency","price","seq") WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("currency","price","type","seq") WHERE status = 'active' and title <> '';