CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"member_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"label" text NOT NULL,
	"members" integer NOT NULL,
	CONSTRAINT "tags_kind_key_pk" PRIMARY KEY("kind","key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text,
	"display_name" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"bio" text DEFAULT '' NOT NULL,
	"profession" text DEFAULT '' NOT NULL,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"city_id" integer,
	"lat" double precision,
	"lng" double precision,
	"role" text DEFAULT 'member' NOT NULL,
	"creator_eligible" boolean DEFAULT false NOT NULL,
	"discoverable" boolean DEFAULT true NOT NULL,
	"personalised_ads" boolean DEFAULT true NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"search_terms" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(string_to_array(search_text, ' '))) STORED NOT NULL,
	"suggested_name" text,
	"suggested_photo_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"purged_at" timestamp (3) with time zone,
	"visible" boolean GENERATED ALWAYS AS (display_name <> '' and deletion_requested_at is null and suspended_at is null) STORED NOT NULL,
	CONSTRAINT "users_googleSub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"advertiser" text NOT NULL,
	"advertiser_key" text NOT NULL,
	"text" text NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"alt_text" text NOT NULL,
	"photo_id" uuid NOT NULL,
	"link" text NOT NULL,
	"target_kind" text,
	"target_id" uuid,
	"state" text NOT NULL,
	"stopped_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"weekdays" integer[] DEFAULT '{1,2,3,4,5,6,7}' NOT NULL,
	"from_minute" integer DEFAULT 0 NOT NULL,
	"to_minute" integer DEFAULT 1440 NOT NULL,
	"weight" integer DEFAULT 1 NOT NULL,
	"total_cap" integer,
	"daily_cap" integer,
	"member_daily_cap" integer,
	"paced" boolean DEFAULT false NOT NULL,
	"categories" text[] DEFAULT '{}' NOT NULL,
	"listing_types" text[] DEFAULT '{}' NOT NULL,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"city_id" integer,
	"city_name" text,
	"lat" double precision,
	"lng" double precision,
	"radius_km" integer,
	"total_views" integer DEFAULT 0 NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_days" (
	"ad_id" uuid NOT NULL,
	"day" date NOT NULL,
	"served" integer DEFAULT 0 NOT NULL,
	"views" integer DEFAULT 0 NOT NULL,
	"clicks" integer DEFAULT 0 NOT NULL,
	"hides" integer DEFAULT 0 NOT NULL,
	"reports" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_days_ad_id_day_pk" PRIMARY KEY("ad_id","day")
);
--> statement-breakpoint
CREATE TABLE "ad_hides" (
	"member_id" uuid NOT NULL,
	"ad_id" uuid NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "ad_hides_member_id_ad_id_pk" PRIMARY KEY("member_id","ad_id")
);
--> statement-breakpoint
CREATE TABLE "ad_reach" (
	"scope" text NOT NULL,
	"day" date NOT NULL,
	"previous_day" date NOT NULL,
	"members" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "ad_reach_scope_day_previous_day_pk" PRIMARY KEY("scope","day","previous_day")
);
--> statement-breakpoint
CREATE TABLE "ad_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ad_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"handled_at" timestamp (3) with time zone,
	CONSTRAINT "ad_reports_memberId_adId_unique" UNIQUE("member_id","ad_id")
);
--> statement-breakpoint
CREATE TABLE "ad_spent_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ad_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"day" date NOT NULL,
	"clicked" boolean NOT NULL,
	"viewed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_viewers" (
	"member_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"days" text[] NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ad_viewers_member_id_scope_pk" PRIMARY KEY("member_id","scope")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"low_id" uuid NOT NULL,
	"high_id" uuid NOT NULL,
	"low_unread" integer DEFAULT 0 NOT NULL,
	"high_unread" integer DEFAULT 0 NOT NULL,
	"listing_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	CONSTRAINT "conversations_pair_order" CHECK ("conversations"."low_id" < "conversations"."high_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"seq" integer NOT NULL,
	"client_id" text NOT NULL,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"photo_id" uuid,
	"listing_id" uuid,
	"escrow_id" uuid,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq")
);
--> statement-breakpoint
CREATE TABLE "point_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "point_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"subject_id" text,
	"points" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "point_values" (
	"deed" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "standings" (
	"board" integer NOT NULL,
	"member_id" uuid NOT NULL,
	"points" integer NOT NULL,
	"reached_by" bigint NOT NULL,
	"ranked" boolean NOT NULL,
	CONSTRAINT "standings_member_id_board_pk" PRIMARY KEY("member_id","board")
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"board" integer NOT NULL,
	"points" integer NOT NULL,
	"span" integer NOT NULL,
	"members" integer NOT NULL,
	CONSTRAINT "tallies_board_points_span_pk" PRIMARY KEY("board","points","span")
);
--> statement-breakpoint
CREATE TABLE "tally_changes" (
	"board" integer NOT NULL,
	"points" integer NOT NULL,
	"span" integer NOT NULL,
	"members" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "participations" (
	"member_id" uuid NOT NULL,
	"programme_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"metrics" jsonb,
	"earnings" integer,
	"currency" text,
	CONSTRAINT "participations_member_id_programme_id_pk" PRIMARY KEY("member_id","programme_id")
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"rules" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "escrows" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"amount" integer NOT NULL,
	"fee" integer NOT NULL,
	"currency" text NOT NULL,
	"state" text NOT NULL,
	"provider_ref" text,
	"deadline" timestamp (3) with time zone,
	"events" jsonb NOT NULL,
	"dispute_reason" text DEFAULT '' NOT NULL,
	"resolution_note" text DEFAULT '' NOT NULL,
	"resolved_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "escrows_two_parties" CHECK (buyer_id <> seller_id)
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"escrow_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" integer NOT NULL,
	"currency" text NOT NULL,
	"provider_ref" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "simulated_payments" (
	"escrow_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "listings_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"price" bigint NOT NULL,
	"currency" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"promoted_until" timestamp (3) with time zone,
	"promotion_gaps" "tstzmultirange" DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"cover_id" uuid,
	"cover_placeholder" text,
	"search_text" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotion_purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"listing_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder" text NOT NULL,
	"private" boolean DEFAULT false NOT NULL,
	"uses" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admin_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "admin_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"admin_id" uuid,
	"action" text NOT NULL,
	"target_id" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_days" ADD CONSTRAINT "ad_days_ad_id_ad_campaigns_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_hides" ADD CONSTRAINT "ad_hides_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_hides" ADD CONSTRAINT "ad_hides_ad_id_ad_campaigns_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_reports" ADD CONSTRAINT "ad_reports_ad_id_ad_campaigns_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_reports" ADD CONSTRAINT "ad_reports_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_spent_tokens" ADD CONSTRAINT "ad_spent_tokens_ad_id_ad_campaigns_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad_campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_spent_tokens" ADD CONSTRAINT "ad_spent_tokens_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_viewers" ADD CONSTRAINT "ad_viewers_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_low_id_users_id_fk" FOREIGN KEY ("low_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_high_id_users_id_fk" FOREIGN KEY ("high_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_events" ADD CONSTRAINT "point_events_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standings" ADD CONSTRAINT "standings_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participations" ADD CONSTRAINT "participations_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participations" ADD CONSTRAINT "participations_programme_id_programmes_id_fk" FOREIGN KEY ("programme_id") REFERENCES "public"."programmes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escrows" ADD CONSTRAINT "escrows_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "escrows" ADD CONSTRAINT "escrows_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_escrow_id_escrows_id_fk" FOREIGN KEY ("escrow_id") REFERENCES "public"."escrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "simulated_payments" ADD CONSTRAINT "simulated_payments_escrow_id_escrows_id_fk" FOREIGN KEY ("escrow_id") REFERENCES "public"."escrows"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotion_purchases" ADD CONSTRAINT "promotion_purchases_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "sessions_member_id_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "tags_shared" ON "tags" USING btree ("kind","members") WHERE members >= 3;--> statement-breakpoint
CREATE INDEX "users_by_term" ON "users" USING gin ("search_terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_newest" ON "users" USING btree ("created_at","id","lat","lng") WHERE "users"."visible" and "users"."discoverable";--> statement-breakpoint
CREATE INDEX "users_by_place" ON "users" USING btree ("lat","lng","created_at","id") WHERE "users"."visible" and "users"."discoverable";--> statement-breakpoint
CREATE INDEX "users_joined" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_creators" ON "users" USING btree ("created_at","id") WHERE "users"."creator_eligible";--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("created_at","id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "users_awaiting_purge" ON "users" USING btree ("deletion_requested_at","id") WHERE "users"."deletion_requested_at" is not null and "users"."purged_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "reports_reporter_id_target_id_index" ON "reports" USING btree ("reporter_id","target_id");--> statement-breakpoint
CREATE INDEX "reports_at_id_index" ON "reports" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "reports_subject_id_index" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "ad_campaigns_created_at_id_index" ON "ad_campaigns" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "ad_campaigns_state_created_at_id_index" ON "ad_campaigns" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "ad_campaigns_advertiser_key_index" ON "ad_campaigns" USING btree ("advertiser_key");--> statement-breakpoint
CREATE INDEX "ad_days_day_index" ON "ad_days" USING btree ("day");--> statement-breakpoint
CREATE INDEX "ad_reports_open" ON "ad_reports" USING btree ("ad_id","created_at") WHERE "ad_reports"."handled_at" is null;--> statement-breakpoint
CREATE INDEX "ad_spent_tokens_member_id_index" ON "ad_spent_tokens" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "ad_spent_tokens_viewed_at_index" ON "ad_spent_tokens" USING btree ("viewed_at");--> statement-breakpoint
CREATE INDEX "ad_viewers_seen_at_index" ON "ad_viewers" USING btree ("seen_at");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_low_id_high_id_index" ON "conversations" USING btree ("low_id","high_id");--> statement-breakpoint
CREATE INDEX "conversations_high_id_index" ON "conversations" USING btree ("high_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sender_id_conversation_id_client_id_index" ON "messages" USING btree ("sender_id","conversation_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "point_events_member_id_reason_subject_id_index" ON "point_events" USING btree ("member_id","reason","subject_id");--> statement-breakpoint
CREATE INDEX "point_events_member_id_id_index" ON "point_events" USING btree ("member_id","id");--> statement-breakpoint
CREATE INDEX "standings_board_points_reached_by_index" ON "standings" USING btree ("board","points" DESC NULLS FIRST,"reached_by") WHERE ranked;--> statement-breakpoint
CREATE INDEX "tallies_of_whole_totals" ON "tallies" USING btree ("board","points") WHERE span < 0;--> statement-breakpoint
CREATE INDEX "tallies_emptied" ON "tallies" USING btree ("board") WHERE members = 0;--> statement-breakpoint
CREATE INDEX "participations_programme_id_joined_at_member_id_index" ON "participations" USING btree ("programme_id","joined_at","member_id");--> statement-breakpoint
CREATE INDEX "programmes_ends_at_id_index" ON "programmes" USING btree ("ends_at","id");--> statement-breakpoint
CREATE INDEX "escrows_buyer_id_created_at_id_index" ON "escrows" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "escrows_seller_id_created_at_id_index" ON "escrows" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "escrows_deadline_index" ON "escrows" USING btree ("deadline") WHERE deadline is not null;--> statement-breakpoint
CREATE INDEX "escrows_resolved_by_index" ON "escrows" USING btree ("resolved_by") WHERE resolved_by is not null;--> statement-breakpoint
CREATE INDEX "escrows_disputed" ON "escrows" USING btree ("changed_at","id") WHERE state = 'disputed';--> statement-breakpoint
CREATE INDEX "ledger_entries_escrow_id_index" ON "ledger_entries" USING btree ("escrow_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_received_once" ON "ledger_entries" USING btree ("provider_ref") WHERE kind in ('funded', 'refund_owed');--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_settled_once" ON "ledger_entries" USING btree ("escrow_id") WHERE kind in ('payout', 'refund');--> statement-breakpoint
CREATE INDEX "ledger_unsent" ON "ledger_entries" USING btree ("at") WHERE sent_at is null and kind not in ('funded', 'fee');--> statement-breakpoint
CREATE INDEX "listings_newest" ON "listings" USING btree ("seq","type","currency","price","lat","lng") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_category" ON "listings" USING btree ("category","seq","type","currency","price","lat","lng") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_promoted" ON "listings" USING btree ("seq","promoted_until","category","type","currency","price","lat","lng") WHERE status = 'active' and promoted_until is not null;--> statement-breakpoint
CREATE INDEX "listings_promoted_by_text" ON "listings" USING gin ("search_text" gin_trgm_ops) WHERE status = 'active' and promoted_until is not null;--> statement-breakpoint
CREATE INDEX "listings_by_owner" ON "listings" USING btree ("owner_id","seq");--> statement-breakpoint
CREATE INDEX "listings_by_place" ON "listings" USING btree ("lat","lng","category","type","currency","price") WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("currency","price","category","type") WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_by_text" ON "listings" USING gin ("search_text" gin_trgm_ops) WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_unused" ON "photos" USING btree ("created_at") WHERE "photos"."uses" = 0;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");