CREATE TYPE "public"."area_status" AS ENUM('active', 'hidden', 'merged');--> statement-breakpoint
CREATE TYPE "public"."area_type" AS ENUM('forest', 'meadow', 'water', 'rock', 'park', 'reserve', 'other');--> statement-breakpoint
CREATE TYPE "public"."visit_fact" AS ENUM('dogs', 'wheelchair', 'toilets', 'playground', 'picnic', 'swimming', 'fee');--> statement-breakpoint
CREATE TYPE "public"."mail_purpose" AS ENUM('sign_in', 'delete_account');--> statement-breakpoint
CREATE TYPE "public"."comment_status" AS ENUM('visible', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."entrance_kind" AS ENUM('footpath', 'parking', 'transit', 'gate');--> statement-breakpoint
CREATE TYPE "public"."log_target_type" AS ENUM('area', 'comment', 'user', 'entrance');--> statement-breakpoint
CREATE TYPE "public"."moderation_action" AS ENUM('hide', 'dismiss', 'restore', 'reopen', 'auto_hide', 'merge', 'suspend', 'unsuspend', 'remove_entrance');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('wrong', 'duplicate', 'offensive', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_state" AS ENUM('open', 'resolved', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."target_type" AS ENUM('area', 'comment');--> statement-breakpoint
CREATE TYPE "public"."place_key_kind" AS ENUM('name', 'alternate', 'word');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('member', 'moderator');--> statement-breakpoint
CREATE TABLE "area_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"fields" text NOT NULL,
	"sketch" text NOT NULL,
	"entrances" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "area_cells" (
	"zoom" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"flags" integer NOT NULL,
	"grid_x_sum" bigint NOT NULL,
	"grid_y_sum" bigint NOT NULL,
	"area_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "area_search" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flags" integer NOT NULL,
	"grid_x" integer NOT NULL,
	"grid_y" integer NOT NULL,
	"rating_count" integer NOT NULL,
	"rating_avg" double precision NOT NULL,
	"bounds" "box" NOT NULL,
	"outline_bounds" "box" NOT NULL,
	"search_text" text NOT NULL,
	"search_name" text NOT NULL,
	"points" "point"[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" "area_type" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"facts" "visit_fact"[] DEFAULT '{}' NOT NULL,
	"alternate_names" text[] DEFAULT '{}' NOT NULL,
	"search_name" text NOT NULL,
	"search_text" text NOT NULL,
	"geometry" geometry NOT NULL,
	"circle" jsonb,
	"centroid" geometry GENERATED ALWAYS AS (ST_Centroid(geometry)) STORED NOT NULL,
	"simplified_geometry" geometry GENERATED ALWAYS AS (case when ST_NPoints(geometry) > 2000 then simplify_outline(geometry, 2000) end) STORED,
	"author_id" uuid,
	"status" "area_status" DEFAULT 'active' NOT NULL,
	"merged_into_id" uuid,
	"rating_histogram" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"rating_count" integer GENERATED ALWAYS AS (rating_histogram[1] + rating_histogram[2] + rating_histogram[3] + rating_histogram[4] + rating_histogram[5]) STORED NOT NULL,
	"rating_avg" double precision GENERATED ALWAYS AS ((1 * rating_histogram[1] + 2 * rating_histogram[2] + 3 * rating_histogram[3] + 4 * rating_histogram[4] + 5 * rating_histogram[5])::float8 / greatest(rating_histogram[1] + rating_histogram[2] + rating_histogram[3] + rating_histogram[4] + rating_histogram[5], 1)) STORED NOT NULL,
	"source" text,
	"source_id" text,
	"credit" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "areas_name_length" CHECK (char_length("areas"."name") between 3 and 80),
	CONSTRAINT "areas_description_length" CHECK (char_length("areas"."description") between 0 and 2000),
	CONSTRAINT "areas_geometry_valid" CHECK (GeometryType("areas"."geometry") in ('POLYGON', 'MULTIPOLYGON') and ST_SRID("areas"."geometry") = 4326 and ST_NDims("areas"."geometry") = 2 and not ST_IsEmpty("areas"."geometry") and ST_IsValid("areas"."geometry")),
	CONSTRAINT "areas_merged_into_other" CHECK (("areas"."status" = 'merged') = ("areas"."merged_into_id" is not null) and "areas"."merged_into_id" is distinct from "areas"."id"),
	CONSTRAINT "areas_rating_histogram_valid" CHECK (cardinality("areas"."rating_histogram") = 5 and 0 <= all("areas"."rating_histogram"))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"hits" timestamp (3) with time zone[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_by_link" boolean NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"purpose" "mail_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"code_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" "mail_purpose" NOT NULL,
	"next_attempt_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"area_id" uuid NOT NULL,
	"user_id" uuid,
	"text" text NOT NULL,
	"status" "comment_status" DEFAULT 'visible' NOT NULL,
	"auto_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "comments_text_length" CHECK (char_length("comments"."text") between 1 and 1000),
	CONSTRAINT "comments_auto_hidden" CHECK (not "comments"."auto_hidden" or "comments"."status" = 'hidden')
);
--> statement-breakpoint
CREATE TABLE "deleted_comments" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entrances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"area_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"label" text NOT NULL,
	"kind" "entrance_kind" NOT NULL,
	"author_id" uuid,
	"source" text,
	"source_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entrances_label_length" CHECK (char_length("entrances"."label") between 0 and 60),
	CONSTRAINT "entrances_position_valid" CHECK (abs("entrances"."lat") <= 90 and abs("entrances"."lon") <= 180)
);
--> statement-breakpoint
CREATE TABLE "removed_entrances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"area_id" uuid NOT NULL,
	"source" text NOT NULL,
	"source_id" text,
	"kind" "entrance_kind" NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"area_id" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"merged_notes" text[] DEFAULT '{}' NOT NULL,
	"position" integer NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"note_updated_at" timestamp (3) with time zone,
	"moved_at" timestamp (3) with time zone,
	"merged_at" timestamp (3) with time zone,
	CONSTRAINT "favourites_user_id_area_id_pk" PRIMARY KEY("user_id","area_id"),
	CONSTRAINT "favourites_note_length" CHECK (char_length("favourites"."note") between 0 and 200)
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"moderator_id" uuid,
	"action" "moderation_action" NOT NULL,
	"target_type" "log_target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"area_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "moderation_log_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" "target_type" NOT NULL,
	"target_id" uuid NOT NULL,
	"area_id" uuid GENERATED ALWAYS AS (case when target_type = 'area' then target_id end) STORED,
	"comment_id" uuid GENERATED ALWAYS AS (case when target_type = 'comment' then target_id end) STORED,
	"reporter_id" uuid,
	"reason" "report_reason" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"reported_text" text NOT NULL,
	"state" "report_state" DEFAULT 'open' NOT NULL,
	"closed_by_id" uuid,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_note_length" CHECK (char_length("reports"."note") between 0 and 500)
);
--> statement-breakpoint
CREATE TABLE "place_keys" (
	"place_id" text collate "C" NOT NULL,
	"kind" "place_key_kind" NOT NULL,
	"key" text collate "C" NOT NULL,
	"population" integer NOT NULL,
	"locality" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text collate "C" PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"country" text,
	"population" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alternate_names" text[] NOT NULL,
	CONSTRAINT "places_population_valid" CHECK ("places"."population" >= 0),
	CONSTRAINT "places_position_valid" CHECK (abs("places"."lat") <= 90 and abs("places"."lon") <= 180)
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"area_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" smallint,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ratings_area_id_user_id_pk" PRIMARY KEY("area_id","user_id"),
	CONSTRAINT "ratings_stars_range" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id"),
	CONSTRAINT "blocks_other_user" CHECK ("blocks"."user_id" <> "blocks"."blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"password_hash" text,
	"role" "user_role" DEFAULT 'member' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 2 and 40),
	CONSTRAINT "users_email_normalised" CHECK ("users"."email" = lower(btrim("users"."email"))),
	CONSTRAINT "users_erased_when_deleted" CHECK (case when "users"."deleted" then num_nonnulls("users"."email", "users"."display_name", "users"."password_hash") = 0 else num_nulls("users"."email", "users"."display_name") = 0 end)
);
--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_merged_into_id_areas_id_fk" FOREIGN KEY ("merged_into_id") REFERENCES "public"."areas"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entrances" ADD CONSTRAINT "entrances_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entrances" ADD CONSTRAINT "entrances_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_entrances" ADD CONSTRAINT "removed_entrances_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_closed_by_id_users_id_fk" FOREIGN KEY ("closed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_keys" ADD CONSTRAINT "place_keys_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "area_cells_zoom_flags_x_y_index" ON "area_cells" USING btree ("zoom","flags","x","y");--> statement-breakpoint
CREATE INDEX "area_search_rating_index" ON "area_search" USING gist ("bounds",(rating_avg + least(rating_count, 1000) * 1e-15::float8)) WHERE rating_count > 0;--> statement-breakpoint
CREATE INDEX "area_search_featured_index" ON "area_search" USING btree ("rating_count") WHERE rating_avg >= 4;--> statement-breakpoint
CREATE INDEX "area_search_tokens_index" ON "area_search" USING gin (build_search_tokens(search_name, search_text, flags, rating_avg, bounds)) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "areas_geometry_index" ON "areas" USING gist ("geometry");--> statement-breakpoint
CREATE INDEX "areas_author_id_created_at_index" ON "areas" USING btree ("author_id","created_at") WHERE "areas"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "areas_merged_into_id_index" ON "areas" USING btree ("merged_into_id") WHERE "areas"."merged_into_id" is not null;--> statement-breakpoint
CREATE INDEX "areas_hidden_index" ON "areas" USING btree ("id") WHERE "areas"."status" = 'hidden';--> statement-breakpoint
CREATE UNIQUE INDEX "areas_source_source_id_index" ON "areas" USING btree ("source","source_id") WHERE "areas"."source" is not null;--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "sign_in_links_email_index" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_requests_email_index" ON "sign_in_requests" USING btree ("email");--> statement-breakpoint
CREATE INDEX "comments_area_id_created_at_id_index" ON "comments" USING btree ("area_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_user_id_created_at_id_index" ON "comments" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_hidden_index" ON "comments" USING btree ("id") WHERE "comments"."status" = 'hidden';--> statement-breakpoint
CREATE INDEX "entrances_area_id_index" ON "entrances" USING btree ("area_id");--> statement-breakpoint
CREATE INDEX "entrances_author_id_index" ON "entrances" USING btree ("author_id") WHERE "entrances"."author_id" is not null;--> statement-breakpoint
CREATE INDEX "removed_entrances_area_id_index" ON "removed_entrances" USING btree ("area_id");--> statement-breakpoint
CREATE INDEX "favourites_area_id_index" ON "favourites" USING btree ("area_id");--> statement-breakpoint
CREATE INDEX "moderation_log_target_id_index" ON "moderation_log" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "moderation_log_area_id_index" ON "moderation_log" USING btree ("area_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("target_type","target_id","reporter_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_area_id_index" ON "reports" USING btree ("area_id");--> statement-breakpoint
CREATE INDEX "reports_comment_id_index" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "place_keys_place_id_index" ON "place_keys" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "place_keys_start_index" ON "place_keys" USING btree (length("key"),"key") WHERE "place_keys"."kind" <> 'word';--> statement-breakpoint
CREATE INDEX "place_keys_end_index" ON "place_keys" USING btree (length("key"),reverse("key")) WHERE "place_keys"."kind" <> 'word';--> statement-breakpoint
CREATE INDEX "place_keys_prefix_index" ON "place_keys" USING btree (length("population"::text),"key") WHERE "place_keys"."kind" <> 'alternate';--> statement-breakpoint
CREATE INDEX "places_source_index" ON "places" USING btree ("source");--> statement-breakpoint
CREATE INDEX "ratings_user_id_index" ON "ratings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");