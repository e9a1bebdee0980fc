ALTER TABLE "records" ADD COLUMN "edit_ids" text;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "expires_at" bigint;--> statement-breakpoint
CREATE INDEX "records_by_expiry" ON "records" USING btree ("expires_at") WHERE "records"."expires_at" is not null;