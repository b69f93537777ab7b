CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "word_filter" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"words" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dispute_statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"escrow_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photos" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "escrow_copies" (
	"escrow_id" uuid PRIMARY KEY NOT NULL,
	"listing" jsonb,
	"chat" jsonb
);
--> statement-breakpoint
DROP INDEX "reports_reporter_id_target_id_index";--> statement-breakpoint
DROP INDEX "reports_at_id_index";--> statement-breakpoint
DROP INDEX "listings_paused";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" drop column "visible";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "visible" boolean GENERATED ALWAYS AS (display_name <> '' and deletion_requested_at is null and suspended_at is null and admission = 'admitted' and not held) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "users_newest" ON "users" USING btree ("introduced","created_at","id","lat","lng") WHERE "users"."visible" and "users"."discoverable";--> statement-breakpoint
CREATE INDEX "users_by_place" ON "users" USING btree ("lat","lng","created_at","id") WHERE "users"."visible" and "users"."discoverable";--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspension_reason" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "copy" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "outcome" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "outcome_reason" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "decided_by" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "decided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "status_after_hold" text;--> statement-breakpoint
ALTER TABLE "admin_log" ADD COLUMN "details" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_statements" ADD CONSTRAINT "dispute_statements_escrow_id_escrows_id_fk" FOREIGN KEY ("escrow_id") REFERENCES "public"."escrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_statements" ADD CONSTRAINT "dispute_statements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escrow_copies" ADD CONSTRAINT "escrow_copies_escrow_id_escrows_id_fk" FOREIGN KEY ("escrow_id") REFERENCES "public"."escrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notices_member_id_at_id_index" ON "notices" USING btree ("member_id","at","id");--> statement-breakpoint
CREATE INDEX "dispute_statements_escrow_id_index" ON "dispute_statements" USING btree ("escrow_id");--> statement-breakpoint
CREATE INDEX "dispute_statements_author_id_index" ON "dispute_statements" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_once" ON "reports" USING btree ("reporter_id","target_id") WHERE decided_at is null;--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("at","id") WHERE decided_at is null;--> statement-breakpoint
CREATE INDEX "reports_decided" ON "reports" USING btree ("decided_at","id") WHERE decided_at is not null;--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "listings_paused" ON "listings" USING btree ("owner_id") WHERE status in ('paused', 'held');