DROP INDEX "records_by_rev";--> statement-breakpoint
CREATE INDEX "records_by_rev" ON "records" USING btree ("user_id","rev") WHERE "records"."rev" > 0;