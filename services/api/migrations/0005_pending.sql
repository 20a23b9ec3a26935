DROP INDEX "application_fits_vacancy_id_demand_index";--> statement-breakpoint
DROP INDEX "applications_workload_index";--> statement-breakpoint
CREATE INDEX "application_fits_scores_index" ON "application_fits" USING btree ("vacancy_id","demand","application_id","score");--> statement-breakpoint
CREATE INDEX "applications_workload_index" ON "applications" USING btree ("org_id","status","vacancy_id","user_id","reply_due_at","replied_at");