ALTER TABLE "idempotency_keys" ADD COLUMN "made_id" text;--> statement-breakpoint
UPDATE "idempotency_keys" SET "made_id" = "response" ->> 'id';--> statement-breakpoint
ALTER TABLE "idempotency_keys" DROP COLUMN "response";
