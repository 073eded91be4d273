CREATE TYPE "public"."place_key_kind" AS ENUM('name', 'alternate', 'word');--> statement-breakpoint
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
ALTER TABLE "place_keys" ADD CONSTRAINT "place_keys_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "place_keys_place_id_index" ON "place_keys" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "place_keys_start_index" ON "place_keys" USING btree (length("key"),"key") WHERE "place_keys"."kind" <> 'word';--> statement-breakpoint
CREATE INDEX "place_keys_end_index" ON "place_keys" USING btree (length("key"),reverse("key")) WHERE "place_keys"."kind" <> 'word';--> statement-breakpoint
CREATE INDEX "place_keys_prefix_index" ON "place_keys" USING btree (length("population"::text),"key") WHERE "place_keys"."kind" <> 'alternate';--> statement-breakpoint
CREATE INDEX "places_source_index" ON "places" USING btree ("source");