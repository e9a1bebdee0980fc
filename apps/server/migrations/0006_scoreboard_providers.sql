CREATE TABLE "scoreboard_cards" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"id" uuid NOT NULL,
	"range_key" text NOT NULL,
	"claim" text NOT NULL,
	"changed_at" timestamp with time zone NOT NULL,
	"card" jsonb NOT NULL,
	CONSTRAINT "scoreboard_cards_user_id_id_pk" PRIMARY KEY("user_id","id")
);--> statement-breakpoint
CREATE TABLE "scoreboard_ranges" (
	"provider" text NOT NULL,
	"key" text NOT NULL,
	"owner" uuid,
	"lease_ends_at" timestamp with time zone,
	"asked" integer DEFAULT 1 NOT NULL,
	"answered" integer DEFAULT 0 NOT NULL,
	"is_sending" boolean DEFAULT false NOT NULL,
	"problem" text,
	"seen_at" timestamp with time zone,
	"checked_at" timestamp with time zone,
	CONSTRAINT "scoreboard_ranges_provider_key_pk" PRIMARY KEY("provider","key")
);--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" DROP CONSTRAINT "scoreboard_exercises_user_id_scoreboard_links_user_id_fk";--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" DROP CONSTRAINT "scoreboard_exercises_user_id_external_id_pk";--> statement-breakpoint
ALTER TABLE "scoreboard_links" DROP CONSTRAINT "scoreboard_links_pkey";--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" ADD COLUMN "provider" text DEFAULT 'sius' NOT NULL;--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" ADD COLUMN "failed_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" ADD COLUMN "is_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "scoreboard_links" ADD COLUMN "checked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "scoreboard_links" ADD COLUMN "follow" jsonb;--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" ADD CONSTRAINT "scoreboard_exercises_user_id_provider_external_id_pk" PRIMARY KEY("user_id","provider","external_id");--> statement-breakpoint
ALTER TABLE "scoreboard_links" ADD CONSTRAINT "scoreboard_links_user_id_provider_pk" PRIMARY KEY("user_id","provider");--> statement-breakpoint
ALTER TABLE "scoreboard_cards" ADD CONSTRAINT "scoreboard_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scoreboard_exercises" ADD CONSTRAINT "scoreboard_exercises_link_fk" FOREIGN KEY ("user_id","provider") REFERENCES "public"."scoreboard_links"("user_id","provider") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "scoreboard_links_followers" ON "scoreboard_links" USING btree ("external_user_id") WHERE "scoreboard_links"."follow" is not null;
