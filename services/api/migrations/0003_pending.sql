ALTER TABLE "field_postings" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "title_postings" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "vacancy_postings" DISABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP TABLE "field_postings" CASCADE;--> statement-breakpoint
DROP TABLE "title_postings" CASCADE;--> statement-breakpoint
DROP TABLE "vacancy_postings" CASCADE;--> statement-breakpoint
DROP INDEX "applications_org_id_status_user_id_index";--> statement-breakpoint
DROP INDEX "indexed_fields_skills_index";--> statement-breakpoint
ALTER TABLE "indexed_fields" ADD COLUMN "postings" "bytea" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_fields" ADD COLUMN "written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_titles" ADD COLUMN "postings" "bytea" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_titles" ADD COLUMN "written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_vacancies" ADD COLUMN "mentioned" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_vacancies" ADD COLUMN "listing" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_vacancies" ADD COLUMN "postings" "bytea" DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "indexed_vacancies" ADD COLUMN "written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL;--> statement-breakpoint
CREATE INDEX "applications_workload_index" ON "applications" USING btree ("org_id","vacancy_id","status","user_id","reply_due_at","replied_at");--> statement-breakpoint
CREATE INDEX "applications_cv_id_index" ON "applications" USING btree ("cv_id") WHERE "applications"."cv_id" is not null;--> statement-breakpoint
CREATE INDEX "indexed_fields_written_in_index" ON "indexed_fields" USING btree ("written_in");--> statement-breakpoint
CREATE INDEX "indexed_titles_written_in_index" ON "indexed_titles" USING btree ("written_in");--> statement-breakpoint
CREATE INDEX "indexed_vacancies_written_in_index" ON "indexed_vacancies" USING btree ("written_in");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "organizations_logo_id_index" ON "organizations" USING btree ("logo_id");--> statement-breakpoint
CREATE INDEX "members_photo_id_index" ON "members" USING btree ("photo_id") WHERE "members"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "alerted_vacancies_vacancy_id_index" ON "alerted_vacancies" USING btree ("vacancy_id");--> statement-breakpoint
ALTER TABLE "indexed_fields" DROP COLUMN "skills";--> statement-breakpoint
ALTER TABLE "indexed_fields" DROP COLUMN "tenure";