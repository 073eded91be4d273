CREATE TYPE "public"."mail_purpose" AS ENUM('sign_in', 'delete_account');--> statement-breakpoint
ALTER TABLE "moderation_log" ALTER COLUMN "action" SET DATA TYPE text;--> statement-breakpoint
DROP TYPE "public"."moderation_action";--> statement-breakpoint
CREATE TYPE "public"."moderation_action" AS ENUM('hide', 'dismiss', 'restore', 'reopen', 'auto_hide', 'merge', 'suspend', 'unsuspend', 'remove_entrance');--> statement-breakpoint
ALTER TABLE "moderation_log" ALTER COLUMN "action" SET DATA TYPE "public"."moderation_action" USING "action"::"public"."moderation_action";--> statement-breakpoint
ALTER TABLE "sign_in_requests" ALTER COLUMN "purpose" SET DATA TYPE "public"."mail_purpose" USING "purpose"::"public"."mail_purpose";--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD COLUMN "purpose" "mail_purpose" NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_requests" ADD COLUMN "lease_expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "closed_by_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "closed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_closed_by_id_users_id_fk" FOREIGN KEY ("closed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;