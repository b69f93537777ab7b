CREATE TABLE "search_words" (
	"scope" text NOT NULL,
	"word" text NOT NULL,
	"uses" integer NOT NULL,
	"title_uses" integer NOT NULL,
	"english_stem" text GENERATED ALWAYS AS ((ts_lexize('english_stem', word))[1]) STORED,
	"spanish_stem" text GENERATED ALWAYS AS ((ts_lexize('spanish_stem', word))[1]) STORED,
	"spelling_keys" text[] NOT NULL,
	CONSTRAINT "search_words_scope_word_pk" PRIMARY KEY("scope","word")
);
--> statement-breakpoint
DROP INDEX "users_by_term";--> statement-breakpoint
DROP INDEX "listings_promoted_by_text";--> statement-breakpoint
DROP INDEX "listings_by_text";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "words" "tsvector";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "title_words" "tsvector";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "words" "tsvector";--> statement-breakpoint
CREATE INDEX "search_words_by_start" ON "search_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "search_words_by_end" ON "search_words" USING btree (reverse(word) text_pattern_ops);--> statement-breakpoint
CREATE INDEX "search_words_by_english_stem" ON "search_words" USING btree ("english_stem");--> statement-breakpoint
CREATE INDEX "search_words_by_spanish_stem" ON "search_words" USING btree ("spanish_stem");--> statement-breakpoint
CREATE INDEX "search_words_by_spelling" ON "search_words" USING gin ("spelling_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_by_word" ON "users" USING gin ("words") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "users_unindexed" ON "users" USING btree ("id") WHERE "users"."words" is null;--> statement-breakpoint
CREATE INDEX "listings_promoted_by_word" ON "listings" USING gin ("words") WITH (fastupdate=false) WHERE status = 'active' and promoted_until is not null;--> statement-breakpoint
CREATE INDEX "listings_by_word" ON "listings" USING gin ("words") WITH (fastupdate=false) WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_by_title_word" ON "listings" USING gin ("title_words") WITH (fastupdate=false) WHERE status = 'active' and title <> '';--> statement-breakpoint
CREATE INDEX "listings_unindexed" ON "listings" USING btree ("seq") WHERE "listings"."words" is null;--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "search_terms";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "search_text";--> statement-breakpoint
ALTER TABLE "listings" DROP COLUMN "search_text";