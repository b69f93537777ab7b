DROP INDEX "users_newest";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "introduced" boolean GENERATED ALWAYS AS (photo_id is not null or profession <> '' or bio <> '' or cardinality(interests) > 0) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "users_newest" ON "users" USING btree ("introduced","created_at","id","lat","lng") WHERE "users"."visible" and "users"."discoverable";