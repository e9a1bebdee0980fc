CREATE TABLE "secret_keys" (
	"fingerprint" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "reset_code_hash" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "reset_code_ends_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "stored_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "grants" ADD COLUMN "family" text;--> statement-breakpoint
UPDATE "grants" SET "family" = "refresh_hash";--> statement-breakpoint
ALTER TABLE "grants" ALTER COLUMN "family" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "grants" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "grants" ADD COLUMN "signed_in_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "grants_by_family" ON "grants" USING btree ("family");--> statement-breakpoint
-- A row's other columns count too, so that tombstones are not free.
CREATE FUNCTION record_bytes(data text) RETURNS integer LANGUAGE sql IMMUTABLE
AS 'SELECT coalesce(octet_length(data), 0) + 100';--> statement-breakpoint
UPDATE users SET stored_bytes =
	(SELECT coalesce(sum(record_bytes(data)), 0) FROM records WHERE user_id = users.id);--> statement-breakpoint
CREATE FUNCTION count_stored_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF TG_OP <> 'DELETE' THEN
		UPDATE users SET stored_bytes = stored_bytes + added.bytes
		FROM (SELECT user_id, sum(record_bytes(data)) AS bytes FROM new_rows GROUP BY user_id) added
		WHERE id = added.user_id;
	END IF;
	IF TG_OP <> 'INSERT' THEN
		UPDATE users SET stored_bytes = stored_bytes - removed.bytes
		FROM (SELECT user_id, sum(record_bytes(data)) AS bytes FROM old_rows GROUP BY user_id) removed
		WHERE id = removed.user_id;
	END IF;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER count_insert AFTER INSERT ON records REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes();--> statement-breakpoint
CREATE TRIGGER count_update AFTER UPDATE ON records REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes();--> statement-breakpoint
CREATE TRIGGER count_delete AFTER DELETE ON records REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes();
