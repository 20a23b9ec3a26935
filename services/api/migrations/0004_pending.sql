DROP INDEX "application_fits_vacancy_id_score_application_id_index";--> statement-breakpoint
ALTER TABLE "application_fits" ADD COLUMN "match" json;--> statement-breakpoint
CREATE INDEX "application_fits_vacancy_id_demand_index" ON "application_fits" USING btree ("vacancy_id","demand");--> statement-breakpoint
CREATE INDEX "known_words_word_index" ON "known_words" USING btree ("word" text_pattern_ops);