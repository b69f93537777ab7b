ALTER TABLE "ad_campaigns" DROP COLUMN "text";--> statement-breakpoint
ALTER TABLE "ad_campaigns" DROP COLUMN "alt_text";--> statement-breakpoint
ALTER TABLE "ad_campaigns" DROP COLUMN "photo_id";