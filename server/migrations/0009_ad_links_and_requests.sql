CREATE TABLE "ad_report_links" (
	"advertiser_key" text PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ad_report_links_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
CREATE TABLE "ad_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ad_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"advertiser" text NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid NOT NULL,
	"placeholder" text NOT NULL,
	"colour" text,
	"button" text,
	"note" text NOT NULL,
	"decline_reason" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ad_requests_adId_unique" UNIQUE("ad_id")
);
--> statement-breakpoint
ALTER TABLE "ad_campaigns" ADD COLUMN "proposer_id" uuid;--> statement-breakpoint
ALTER TABLE "ad_requests" ADD CONSTRAINT "ad_requests_ad_id_ad_campaigns_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_requests" ADD CONSTRAINT "ad_requests_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ad_requests_member_id_created_at_index" ON "ad_requests" USING btree ("member_id","created_at");--> statement-breakpoint
CREATE INDEX "ad_reports_ad_id_index" ON "ad_reports" USING btree ("ad_id");