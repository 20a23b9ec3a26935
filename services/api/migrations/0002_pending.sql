ALTER TABLE "indexed_vacancies" ADD COLUMN "currency" text;--> statement-breakpoint
ALTER TABLE "preferences" ADD COLUMN "currency" text;