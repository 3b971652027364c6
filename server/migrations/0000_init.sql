CREATE TABLE "players" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "players_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" text NOT NULL,
	"display_name" text,
	"name_key" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "players_id_unique" UNIQUE("id"),
	CONSTRAINT "players_name_key_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"player_key" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "groups_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"id" text NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"owner_key" integer NOT NULL,
	"first_round_key" smallint,
	"created_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "groups_id_unique" UNIQUE("id"),
	CONSTRAINT "groups_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"group_key" integer NOT NULL,
	"player_key" integer NOT NULL,
	CONSTRAINT "memberships_pkey" PRIMARY KEY("group_key","player_key")
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"group_key" integer NOT NULL,
	"player_key" integer NOT NULL,
	CONSTRAINT "removals_pkey" PRIMARY KEY("group_key","player_key")
);
--> statement-breakpoint
CREATE TABLE "predictions" (
	"submitted_at" timestamp with time zone NOT NULL,
	"player_key" integer NOT NULL,
	"round_key" smallint NOT NULL,
	"p1" smallint NOT NULL,
	"p2" smallint NOT NULL,
	"p3" smallint NOT NULL,
	"pole" smallint NOT NULL,
	CONSTRAINT "predictions_pkey" PRIMARY KEY("round_key","player_key")
);
--> statement-breakpoint
CREATE TABLE "counted_results" (
	"round_key" smallint PRIMARY KEY NOT NULL,
	"p1" smallint NOT NULL,
	"p2" smallint NOT NULL,
	"p3" smallint NOT NULL,
	"pole" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranked_seasons" (
	"season" smallint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranking_blocks" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ranking_blocks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"season" smallint NOT NULL,
	"points" smallint NOT NULL,
	"exact_picks" smallint NOT NULL,
	"ahead" integer NOT NULL,
	"size" integer NOT NULL,
	"player_keys" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roster_changes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "roster_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"player_key" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_purchases" (
	"account_key" text PRIMARY KEY NOT NULL,
	"transaction_id" text NOT NULL,
	"purchased_at" timestamp with time zone NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"key" smallint PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"former_ids" text[] NOT NULL,
	"facts" jsonb NOT NULL,
	CONSTRAINT "drivers_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "feed_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"polls" integer NOT NULL,
	"polled_at" timestamp with time zone NOT NULL,
	"failures" integer NOT NULL,
	"error" text,
	"fingerprint" jsonb,
	"loaded_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "game_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"key" smallint PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"former_ids" text[] NOT NULL,
	"season" smallint NOT NULL,
	"feed" jsonb NOT NULL,
	"override" jsonb NOT NULL,
	"race_date" date NOT NULL,
	"locks_at" timestamp with time zone NOT NULL,
	"closed" boolean NOT NULL,
	"cancelled" boolean NOT NULL,
	"p1" smallint,
	"p2" smallint,
	"p3" smallint,
	"pole" smallint,
	"finalized_at" timestamp with time zone,
	"entry_keys" smallint[] NOT NULL,
	CONSTRAINT "rounds_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "seasons" (
	"year" smallint PRIMARY KEY NOT NULL,
	"feed" jsonb NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"seats" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_player_key_players_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."players"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_key_players_key_fk" FOREIGN KEY ("owner_key") REFERENCES "public"."players"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_first_round_key_rounds_key_fk" FOREIGN KEY ("first_round_key") REFERENCES "public"."rounds"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_group_key_groups_key_fk" FOREIGN KEY ("group_key") REFERENCES "public"."groups"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_player_key_players_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."players"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_group_key_groups_key_fk" FOREIGN KEY ("group_key") REFERENCES "public"."groups"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_player_key_players_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."players"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "predictions" ADD CONSTRAINT "predictions_player_key_players_key_fk" FOREIGN KEY ("player_key") REFERENCES "public"."players"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_results" ADD CONSTRAINT "counted_results_round_key_rounds_key_fk" FOREIGN KEY ("round_key") REFERENCES "public"."rounds"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_p1_drivers_key_fk" FOREIGN KEY ("p1") REFERENCES "public"."drivers"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_p2_drivers_key_fk" FOREIGN KEY ("p2") REFERENCES "public"."drivers"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_p3_drivers_key_fk" FOREIGN KEY ("p3") REFERENCES "public"."drivers"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_pole_drivers_key_fk" FOREIGN KEY ("pole") REFERENCES "public"."drivers"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_player" ON "sessions" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "groups_by_owner" ON "groups" USING btree ("owner_key");--> statement-breakpoint
CREATE INDEX "memberships_by_player" ON "memberships" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "removals_by_player" ON "removals" USING btree ("player_key");--> statement-breakpoint
CREATE INDEX "picks_by_player" ON "predictions" USING btree ("player_key","round_key","p1","p2","p3","pole");--> statement-breakpoint
CREATE INDEX "ranking_by_position" ON "ranking_blocks" USING btree ("season","ahead");--> statement-breakpoint
CREATE INDEX "ranking_by_points" ON "ranking_blocks" USING btree ("season","points","ahead");