CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"revoked" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "promotion_purchases" ALTER COLUMN "listing_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "device_lat" double precision;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "device_lng" double precision;--> statement-breakpoint
ALTER TABLE "promotion_purchases" ADD COLUMN "owner_id" uuid;--> statement-breakpoint
UPDATE "promotion_purchases" SET "owner_id" = "listings"."owner_id" FROM "listings" WHERE "listings"."id" = "listing_id";--> statement-breakpoint
ALTER TABLE "promotion_purchases" ALTER COLUMN "owner_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "ended_sessions" ADD CONSTRAINT "ended_sessions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_sessions_at_index" ON "ended_sessions" USING btree ("at");--> statement-breakpoint
ALTER TABLE "promotion_purchases" ADD CONSTRAINT "promotion_purchases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "promotion_purchases_owner_id_index" ON "promotion_purchases" USING btree ("owner_id");--> statement-breakpoint
-- The server works out the public points before it listens: see features/accounts/unplaced.ts.
UPDATE "users" SET "device_lat" = "lat", "device_lng" = "lng", "lat" = NULL, "lng" = NULL WHERE "lat" IS NOT NULL;
