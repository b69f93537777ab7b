CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"escrow_id" uuid NOT NULL,
	"result" text
);
--> statement-breakpoint
CREATE TABLE "listing_buyers" (
	"member_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	CONSTRAINT "listing_buyers_member_id_listing_id_pk" PRIMARY KEY("member_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"language" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "escrow_news" jsonb;--> statement-breakpoint
ALTER TABLE "escrows" ADD COLUMN "reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_escrow_id_escrows_id_fk" FOREIGN KEY ("escrow_id") REFERENCES "public"."escrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_buyers" ADD CONSTRAINT "listing_buyers_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "charges_one_standing" ON "charges" USING btree ("escrow_id") WHERE result is null or result = 'paid';--> statement-breakpoint
INSERT INTO "listing_buyers" ("member_id", "listing_id")
SELECT DISTINCT "buyer_id", "listing_id" FROM "escrows" WHERE "provider_ref" IS NOT NULL;
