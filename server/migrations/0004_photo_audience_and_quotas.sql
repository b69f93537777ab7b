CREATE TABLE "kept_photos" (
	"photo_id" uuid NOT NULL,
	"keeper_id" uuid NOT NULL,
	"reader_ids" uuid[] NOT NULL,
	CONSTRAINT "kept_photos_photo_id_keeper_id_pk" PRIMARY KEY("photo_id","keeper_id")
);
--> statement-breakpoint
CREATE TABLE "quota_uses" (
	"member_id" uuid NOT NULL,
	"quota" text NOT NULL,
	"day" date NOT NULL,
	"spent" bigint NOT NULL,
	CONSTRAINT "quota_uses_member_id_quota_pk" PRIMARY KEY("member_id","quota")
);
--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "fresh" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "kept_photos" ADD CONSTRAINT "kept_photos_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "kept_photos_keeper_id_index" ON "kept_photos" USING btree ("keeper_id");--> statement-breakpoint
CREATE INDEX "listings_paused" ON "listings" USING btree ("owner_id") WHERE status = 'paused';