CREATE TABLE "ad_depths" (
	"hour" integer NOT NULL,
	"depth" integer NOT NULL,
	"slots" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_depths_hour_depth_pk" PRIMARY KEY("hour","depth")
);
--> statement-breakpoint
CREATE TABLE "ad_traffic" (
	"hour" integer NOT NULL,
	"category" text NOT NULL,
	"listing_type" text NOT NULL,
	"interests" text NOT NULL,
	"place" text NOT NULL,
	"slots" integer DEFAULT 0 NOT NULL,
	"filled" integer DEFAULT 0 NOT NULL,
	"views" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_traffic_pk" PRIMARY KEY("hour","category","listing_type","interests","place")
);
--> statement-breakpoint
CREATE TABLE "ad_version_days" (
	"version_id" uuid NOT NULL,
	"day" date NOT NULL,
	"views" integer DEFAULT 0 NOT NULL,
	"clicks" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_version_days_version_id_day_pk" PRIMARY KEY("version_id","day")
);
--> statement-breakpoint
CREATE TABLE "ad_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ad_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"text" text NOT NULL,
	"alt_text" text NOT NULL,
	"photo_id" uuid NOT NULL,
	"placeholder" text DEFAULT '' NOT NULL,
	"colour" text,
	"button" text,
	"link" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"retired_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "ad_campaigns" ADD COLUMN "published_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "ad_campaigns" ADD COLUMN "price" integer;--> statement-breakpoint
ALTER TABLE "ad_campaigns" ADD COLUMN "currency" text;--> statement-breakpoint
ALTER TABLE "ad_version_days" ADD CONSTRAINT "ad_version_days_version_id_ad_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."ad_versions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_versions" ADD CONSTRAINT "ad_versions_ad_id_ad_campaigns_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ad_versions_ad_id_index" ON "ad_versions" USING btree ("ad_id");--> statement-breakpoint
CREATE INDEX "ad_versions_photo_id_index" ON "ad_versions" USING btree ("photo_id");--> statement-breakpoint
-- Each ad's banner becomes its first version, under the ad's own id, with all of its figures.
INSERT INTO "ad_versions" ("id", "ad_id", "text", "alt_text", "photo_id", "placeholder", "link", "created_at")
SELECT ad.id, ad.id, ad.text, ad.alt_text, ad.photo_id, coalesce(photo.placeholder, ''), ad.link, ad.created_at
FROM "ad_campaigns" ad LEFT JOIN "photos" photo ON photo.id = ad.photo_id;--> statement-breakpoint
INSERT INTO "ad_version_days" ("version_id", "day", "views", "clicks")
SELECT "ad_id", "day", "views", "clicks" FROM "ad_days" WHERE "views" > 0;--> statement-breakpoint
UPDATE "ad_campaigns" SET "published_at" = "created_at" WHERE "state" = 'live' OR "stopped_at" IS NOT NULL;
