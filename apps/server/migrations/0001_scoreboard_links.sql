CREATE TABLE "scoreboard_exercises" (
	"user_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"listing" jsonb NOT NULL,
	"started_at" bigint NOT NULL,
	"is_backfill" boolean NOT NULL,
	"is_queued" boolean NOT NULL,
	"retry_at" timestamp with time zone,
	"attempts" integer NOT NULL,
	"problem" text,
	CONSTRAINT "scoreboard_exercises_user_id_external_id_pk" PRIMARY KEY("user_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "scoreboard_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"external_user_id" text NOT NULL,
	"account_name" text NOT NULL,
	"status" text NOT NULL,
	"problem" text,
	"sealed_tokens" text,
	"last_sync_at" timestamp with time zone,
	"full_list_at" timestamp with time zone,
	"list_offset" integer,
	"next_poll_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"history" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" ADD CONSTRAINT "scoreboard_exercises_user_id_scoreboard_links_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."scoreboard_links"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scoreboard_links" ADD CONSTRAINT "scoreboard_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "scoreboard_exercises_open" ON "scoreboard_exercises" USING btree ("user_id","started_at") WHERE "scoreboard_exercises"."is_queued" or "scoreboard_exercises"."retry_at" is not null;--> statement-breakpoint
CREATE INDEX "scoreboard_links_due" ON "scoreboard_links" USING btree ("next_poll_at");