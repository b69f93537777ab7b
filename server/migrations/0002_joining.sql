CREATE TABLE "community_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"logo_id" uuid,
	"welcome" text DEFAULT '' NOT NULL,
	"contact" text DEFAULT '' NOT NULL,
	"home_city_id" integer,
	"currency" text,
	"joining" text DEFAULT 'open' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"label" text NOT NULL,
	"max_uses" integer,
	"uses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_business" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "website" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "phone" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "opening_hours" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "verified" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "completed_sales" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "admission" text DEFAULT 'admitted' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "application_note" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "refusal_reason" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "invite_id" uuid;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_created_at_id_index" ON "invites" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_applying" ON "users" USING btree ("admission","created_at","id") WHERE "users"."admission" <> 'admitted';--> statement-breakpoint
CREATE INDEX "users_invited" ON "users" USING btree ("invite_id","created_at","id") WHERE "users"."invite_id" is not null;--> statement-breakpoint
ALTER TABLE "users" drop column "visible";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "visible" boolean GENERATED ALWAYS AS (display_name <> '' and deletion_requested_at is null and suspended_at is null and admission = 'admitted') STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "users_newest" ON "users" USING btree ("created_at","id","lat","lng") WHERE "users"."visible" and "users"."discoverable";--> statement-breakpoint
CREATE INDEX "users_by_place" ON "users" USING btree ("lat","lng","created_at","id") WHERE "users"."visible" and "users"."discoverable";--> statement-breakpoint
INSERT INTO "community_settings" DEFAULT VALUES;--> statement-breakpoint
UPDATE "users" SET "completed_sales" = sold.sales
FROM (SELECT "seller_id", count(*) AS sales FROM "escrows" WHERE "state" = 'released' GROUP BY "seller_id") sold
WHERE sold."seller_id" = "users"."id";
