ALTER TABLE "users" ADD COLUMN "refused_by" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_by" uuid;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "admin_id" uuid;--> statement-breakpoint
ALTER TABLE "ad_requests" ADD COLUMN "declined_by" uuid;