CREATE TABLE "passwords" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "application_files" (
	"file_id" uuid NOT NULL,
	"application_id" uuid NOT NULL,
	CONSTRAINT "application_files_file_id_application_id_pk" PRIMARY KEY("file_id","application_id")
);
--> statement-breakpoint
CREATE TABLE "application_moves" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"status" text NOT NULL,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "application_snapshots" (
	"application_id" uuid PRIMARY KEY NOT NULL,
	"snapshot" jsonb NOT NULL,
	"ad" jsonb NOT NULL,
	"search_text" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"field_id" uuid,
	"field_name" text NOT NULL,
	"cover_note" text,
	"cv_id" uuid,
	"cv_name" text,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"reply_due_at" timestamp (3) with time zone NOT NULL,
	"replied_at" timestamp (3) with time zone,
	"stepped_back_at" timestamp (3) with time zone,
	"remind_at" timestamp (3) with time zone,
	"reply_tallied" boolean DEFAULT false NOT NULL,
	"told_of_closing" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidate_entries" (
	"field_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	"place" smallint NOT NULL,
	"years" real NOT NULL,
	"ongoing" boolean NOT NULL,
	"lexemes" "tsvector" NOT NULL,
	"labels" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidate_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidate_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidate_searches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"admin_id" uuid NOT NULL,
	"criteria" jsonb NOT NULL,
	"alerts" boolean DEFAULT true NOT NULL,
	"next_check_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidate_sightings" (
	"vacancy_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "candidate_sightings_viewer_id_vacancy_id_user_id_pk" PRIMARY KEY("viewer_id","vacancy_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "known_candidates" (
	"search_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "known_candidates_search_id_user_id_pk" PRIMARY KEY("search_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "listed_candidates" (
	"list_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listed_candidates_user_id_list_id_pk" PRIMARY KEY("user_id","list_id")
);
--> statement-breakpoint
CREATE TABLE "set_aside_candidates" (
	"vacancy_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "set_aside_candidates_vacancy_id_user_id_pk" PRIMARY KEY("vacancy_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text,
	"text" text,
	"image_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_threadId_seq_unique" UNIQUE("thread_id","seq"),
	CONSTRAINT "messages_threadId_senderId_clientId_unique" UNIQUE("thread_id","sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "thread_sides" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"listed" boolean NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "thread_sides_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"first_id" uuid NOT NULL,
	"second_id" uuid NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "threads_firstId_secondId_unique" UNIQUE("first_id","second_id"),
	CONSTRAINT "threads_ordered" CHECK ("threads"."first_id" < "threads"."second_id")
);
--> statement-breakpoint
CREATE TABLE "cvs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"name" text NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "default_cvs" (
	"field_id" uuid PRIMARY KEY NOT NULL,
	"cv_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_target_id_pk" PRIMARY KEY("follower_id","target_id"),
	CONSTRAINT "follows_not_self" CHECK ("follows"."follower_id" <> "follows"."target_id")
);
--> statement-breakpoint
CREATE TABLE "group_bans" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "group_bans_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_members_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"owner_id" uuid,
	"member_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hiring_digests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"compiled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "message_templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"decision" text NOT NULL,
	"label" text NOT NULL,
	"text" text NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reply_records" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"due" integer NOT NULL,
	"on_time" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_ratings" (
	"application_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	CONSTRAINT "team_ratings_application_id_author_id_pk" PRIMARY KEY("application_id","author_id")
);
--> statement-breakpoint
CREATE TABLE "vacancy_viewers" (
	"day" date NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "vacancy_viewers_day_vacancy_id_user_id_pk" PRIMARY KEY("day","vacancy_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "vacancy_views" (
	"vacancy_id" uuid PRIMARY KEY NOT NULL,
	"views" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sender_id" uuid,
	"message" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_userId_vacancyId_unique" UNIQUE("user_id","vacancy_id")
);
--> statement-breakpoint
CREATE TABLE "mail_choices" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"muted" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waiting_mail" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "application_fits" (
	"application_id" uuid PRIMARY KEY NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"score" double precision NOT NULL,
	"match" json,
	"demand" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "indexed_fields" (
	"item" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "indexed_fields_item_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"field_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"content" bigint NOT NULL,
	"edition" bigint NOT NULL,
	"postings" "bytea" DEFAULT '' NOT NULL,
	"written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "indexed_fields_fieldId_unique" UNIQUE("field_id")
);
--> statement-breakpoint
CREATE TABLE "indexed_titles" (
	"title" bigint PRIMARY KEY NOT NULL,
	"edition" bigint NOT NULL,
	"postings" "bytea" DEFAULT '' NOT NULL,
	"written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "indexed_vacancies" (
	"item" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "indexed_vacancies_item_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"vacancy_id" uuid NOT NULL,
	"title" bigint NOT NULL,
	"place" text NOT NULL,
	"remote" boolean NOT NULL,
	"type" text NOT NULL,
	"yearly_pay" double precision,
	"currency" text,
	"skills" text[] NOT NULL,
	"mentioned" text[] DEFAULT '{}' NOT NULL,
	"listing" bigint DEFAULT 0 NOT NULL,
	"edition" bigint NOT NULL,
	"postings" "bytea" DEFAULT '' NOT NULL,
	"written_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "indexed_vacancies_vacancyId_unique" UNIQUE("vacancy_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"type" text NOT NULL,
	"content_type" text NOT NULL,
	"name" text NOT NULL,
	"bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"is_public" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderators" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"user_id" uuid,
	"org_id" uuid,
	"excerpt" text NOT NULL,
	"target_path" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_targetId_reporterId_unique" UNIQUE("target_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "takedowns" (
	"target_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"type" text NOT NULL,
	"text" text NOT NULL,
	"target_path" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"application_id" uuid,
	"org_id" uuid,
	"status" text NOT NULL,
	"slots" text[] DEFAULT '{}' NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"minutes" integer NOT NULL,
	"place" text,
	"note" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"application_id" uuid,
	"org_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"amount" double precision NOT NULL,
	"currency" text NOT NULL,
	"period" text NOT NULL,
	"start_date" text,
	"deadline" timestamp (3) with time zone,
	"note" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opportunities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"vacancy_id" uuid,
	"application_id" uuid,
	"status" text DEFAULT 'saved' NOT NULL,
	"saved" boolean DEFAULT false NOT NULL,
	"invited_at" timestamp (3) with time zone,
	"title" text NOT NULL,
	"organization" text NOT NULL,
	"location" text,
	"url" text,
	"source" text,
	"field_name" text,
	"salary_min" double precision,
	"salary_max" double precision,
	"currency" text,
	"salary_period" text DEFAULT 'year' NOT NULL,
	"description" text,
	"notes" text,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"starred" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"imported_reply" boolean DEFAULT false NOT NULL,
	"imported_interview" boolean DEFAULT false NOT NULL,
	"imported_offer" boolean DEFAULT false NOT NULL,
	"applied_at" timestamp (3) with time zone,
	"followed_up_at" timestamp (3) with time zone,
	"moved_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "opportunities_userId_vacancyId_unique" UNIQUE("user_id","vacancy_id")
);
--> statement-breakpoint
CREATE TABLE "opportunity_contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"name" text NOT NULL,
	"role" text,
	"email" text,
	"phone" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opportunity_moves" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"status" text NOT NULL,
	"interview_id" uuid,
	"offer_id" uuid,
	"undoable" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opportunity_tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"title" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"done" boolean DEFAULT false NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_goals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"weekly_goal" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organization_admins" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organization_admins_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"logo_id" uuid,
	"location" text,
	"website" text,
	"verified" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_requests" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"requester_id" uuid NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"target" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_target_pk" PRIMARY KEY("user_id","key","target")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"parent_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "post_files" (
	"post_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "post_files_post_id_position_pk" PRIMARY KEY("post_id","position")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"org_id" uuid,
	"author_id" uuid GENERATED ALWAYS AS (coalesce(user_id, org_id)) STORED NOT NULL,
	"group_id" uuid,
	"text" text NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_one_author" CHECK (("posts"."user_id" is null) <> ("posts"."org_id" is null))
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"open_to_work" boolean DEFAULT false NOT NULL,
	"discoverable" boolean DEFAULT true NOT NULL,
	"places" text[] DEFAULT '{}' NOT NULL,
	"remote" boolean DEFAULT false NOT NULL,
	"types" text[] DEFAULT '{}' NOT NULL,
	"min_pay" double precision,
	"currency" text,
	"hidden_from_org_ids" uuid[] DEFAULT '{}' NOT NULL,
	"hidden_field_ids" uuid[] DEFAULT '{}' NOT NULL,
	"workplaces" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "featured_picks" (
	"user_id" uuid NOT NULL,
	"place" smallint NOT NULL,
	"post_id" uuid,
	"entry_id" uuid,
	CONSTRAINT "featured_picks_user_id_place_pk" PRIMARY KEY("user_id","place"),
	CONSTRAINT "featured_picks_one_item" CHECK (("featured_picks"."post_id" is null) <> ("featured_picks"."entry_id" is null))
);
--> statement-breakpoint
CREATE TABLE "presence_sights" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	CONSTRAINT "presence_sights_user_id_day_kind_subject_id_viewer_id_pk" PRIMARY KEY("user_id","day","kind","subject_id","viewer_id")
);
--> statement-breakpoint
CREATE TABLE "public_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"enabled" boolean NOT NULL,
	"field_ids" uuid[] NOT NULL,
	CONSTRAINT "public_profiles_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"organization" text,
	"org_id" uuid,
	"start_date" text,
	"end_date" text,
	"description" text,
	"file_id" uuid,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fields" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT 'New member' NOT NULL,
	"headline" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"audience" text DEFAULT 'seeker' NOT NULL,
	"location" text,
	"summary" text,
	"links" text[] DEFAULT '{}' NOT NULL,
	"phone" text,
	"contact_email" text,
	"onboarded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "recommendation_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"message" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recommendations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"field_id" uuid NOT NULL,
	"text" text NOT NULL,
	"visible" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recommendations_not_self" CHECK ("recommendations"."author_id" <> "recommendations"."subject_id")
);
--> statement-breakpoint
CREATE TABLE "alerted_vacancies" (
	"user_id" uuid NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alerted_vacancies_user_id_vacancy_id_pk" PRIMARY KEY("user_id","vacancy_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"criteria" jsonb NOT NULL,
	"alerts" boolean DEFAULT true NOT NULL,
	"new_since" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_search_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"amount" double precision NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_words" (
	"word" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "member_search_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"amount" double precision NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organization_search_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"amount" double precision NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vacancy_search_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"amount" double precision NOT NULL,
	"lexemes" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dismissed_jobs" (
	"user_id" uuid NOT NULL,
	"vacancy_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dismissed_jobs_user_id_vacancy_id_pk" PRIMARY KEY("user_id","vacancy_id")
);
--> statement-breakpoint
CREATE TABLE "team_invitations" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "team_invitations_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "vacancies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"requirements" text DEFAULT '' NOT NULL,
	"field_tags" text[] DEFAULT '{}' NOT NULL,
	"location" text DEFAULT '' NOT NULL,
	"remote" boolean DEFAULT false NOT NULL,
	"type" text DEFAULT 'full' NOT NULL,
	"salary_min" double precision,
	"salary_max" double precision,
	"currency" text,
	"salary_period" text DEFAULT 'year' NOT NULL,
	"must_have" text[] DEFAULT '{}' NOT NULL,
	"nice_to_have" text[] DEFAULT '{}' NOT NULL,
	"min_years" double precision,
	"reply_days" integer DEFAULT 14 NOT NULL,
	"questions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"questions_locked" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"closes_at" timestamp (3) with time zone,
	"applicant_count" integer DEFAULT 0 NOT NULL,
	"import_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vocabulary_releases" (
	"source" text PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_files" ADD CONSTRAINT "application_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_files" ADD CONSTRAINT "application_files_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_moves" ADD CONSTRAINT "application_moves_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_moves" ADD CONSTRAINT "application_moves_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_snapshots" ADD CONSTRAINT "application_snapshots_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_cv_id_files_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_members_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_members_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_entries" ADD CONSTRAINT "candidate_entries_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_entries" ADD CONSTRAINT "candidate_entries_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_lists" ADD CONSTRAINT "candidate_lists_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_notes" ADD CONSTRAINT "candidate_notes_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_notes" ADD CONSTRAINT "candidate_notes_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_notes" ADD CONSTRAINT "candidate_notes_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_searches" ADD CONSTRAINT "candidate_searches_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_searches" ADD CONSTRAINT "candidate_searches_admin_id_members_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_sightings" ADD CONSTRAINT "candidate_sightings_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_sightings" ADD CONSTRAINT "candidate_sightings_viewer_id_members_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidate_sightings" ADD CONSTRAINT "candidate_sightings_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_candidates" ADD CONSTRAINT "known_candidates_search_id_candidate_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."candidate_searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_candidates" ADD CONSTRAINT "known_candidates_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listed_candidates" ADD CONSTRAINT "listed_candidates_list_id_candidate_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."candidate_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listed_candidates" ADD CONSTRAINT "listed_candidates_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_aside_candidates" ADD CONSTRAINT "set_aside_candidates_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_aside_candidates" ADD CONSTRAINT "set_aside_candidates_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_image_id_files_id_fk" FOREIGN KEY ("image_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_sides" ADD CONSTRAINT "thread_sides_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_first_id_members_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_second_id_members_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "default_cvs" ADD CONSTRAINT "default_cvs_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "default_cvs" ADD CONSTRAINT "default_cvs_cv_id_cvs_id_fk" FOREIGN KEY ("cv_id") REFERENCES "public"."cvs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_members_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_bans" ADD CONSTRAINT "group_bans_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_bans" ADD CONSTRAINT "group_bans_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hiring_digests" ADD CONSTRAINT "hiring_digests_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_templates" ADD CONSTRAINT "message_templates_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_records" ADD CONSTRAINT "reply_records_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_notes" ADD CONSTRAINT "team_notes_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_notes" ADD CONSTRAINT "team_notes_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_ratings" ADD CONSTRAINT "team_ratings_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_ratings" ADD CONSTRAINT "team_ratings_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacancy_viewers" ADD CONSTRAINT "vacancy_viewers_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacancy_views" ADD CONSTRAINT "vacancy_views_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_choices" ADD CONSTRAINT "mail_choices_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_mail" ADD CONSTRAINT "waiting_mail_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_fits" ADD CONSTRAINT "application_fits_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indexed_fields" ADD CONSTRAINT "indexed_fields_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indexed_vacancies" ADD CONSTRAINT "indexed_vacancies_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderators" ADD CONSTRAINT "moderators_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_members_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunity_contacts" ADD CONSTRAINT "opportunity_contacts_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunity_moves" ADD CONSTRAINT "opportunity_moves_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunity_moves" ADD CONSTRAINT "opportunity_moves_interview_id_interviews_id_fk" FOREIGN KEY ("interview_id") REFERENCES "public"."interviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunity_moves" ADD CONSTRAINT "opportunity_moves_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunity_tasks" ADD CONSTRAINT "opportunity_tasks_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_goals" ADD CONSTRAINT "weekly_goals_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organization_admins" ADD CONSTRAINT "organization_admins_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organization_admins" ADD CONSTRAINT "organization_admins_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organizations" ADD CONSTRAINT "organizations_logo_id_files_id_fk" FOREIGN KEY ("logo_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_requests" ADD CONSTRAINT "verification_requests_requester_id_members_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_parent_id_comments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."comments"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_files" ADD CONSTRAINT "post_files_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_files" ADD CONSTRAINT "post_files_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "featured_picks" ADD CONSTRAINT "featured_picks_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "featured_picks" ADD CONSTRAINT "featured_picks_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "featured_picks" ADD CONSTRAINT "featured_picks_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_sights" ADD CONSTRAINT "presence_sights_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_sights" ADD CONSTRAINT "presence_sights_viewer_id_members_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "public_profiles" ADD CONSTRAINT "public_profiles_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fields" ADD CONSTRAINT "fields_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_photo_id_files_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_requests" ADD CONSTRAINT "recommendation_requests_from_user_id_members_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_requests" ADD CONSTRAINT "recommendation_requests_to_user_id_members_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendation_requests" ADD CONSTRAINT "recommendation_requests_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_subject_id_members_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_field_id_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerted_vacancies" ADD CONSTRAINT "alerted_vacancies_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerted_vacancies" ADD CONSTRAINT "alerted_vacancies_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_search_entries" ADD CONSTRAINT "group_search_entries_id_groups_id_fk" FOREIGN KEY ("id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_search_entries" ADD CONSTRAINT "member_search_entries_id_members_id_fk" FOREIGN KEY ("id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organization_search_entries" ADD CONSTRAINT "organization_search_entries_id_organizations_id_fk" FOREIGN KEY ("id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacancy_search_entries" ADD CONSTRAINT "vacancy_search_entries_id_vacancies_id_fk" FOREIGN KEY ("id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissed_jobs" ADD CONSTRAINT "dismissed_jobs_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dismissed_jobs" ADD CONSTRAINT "dismissed_jobs_vacancy_id_vacancies_id_fk" FOREIGN KEY ("vacancy_id") REFERENCES "public"."vacancies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_user_id_members_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_inviter_id_members_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacancies" ADD CONSTRAINT "vacancies_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "application_files_application_id_index" ON "application_files" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "application_moves_application_id_created_at_index" ON "application_moves" USING btree ("application_id","created_at");--> statement-breakpoint
CREATE INDEX "application_moves_actor_id_index" ON "application_moves" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_live_index" ON "applications" USING btree ("user_id","vacancy_id") WHERE "applications"."status" <> 'withdrawn';--> statement-breakpoint
CREATE INDEX "applications_user_id_created_at_id_index" ON "applications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_vacancy_id_created_at_id_index" ON "applications" USING btree ("vacancy_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_vacancy_id_status_user_id_index" ON "applications" USING btree ("vacancy_id","status","user_id");--> statement-breakpoint
CREATE INDEX "applications_workload_index" ON "applications" USING btree ("org_id","status","vacancy_id","user_id","reply_due_at","replied_at");--> statement-breakpoint
CREATE INDEX "applications_cv_id_index" ON "applications" USING btree ("cv_id") WHERE "applications"."cv_id" is not null;--> statement-breakpoint
CREATE INDEX "applications_field_id_index" ON "applications" USING btree ("field_id");--> statement-breakpoint
CREATE INDEX "applications_remind_at_index" ON "applications" USING btree ("remind_at") WHERE "applications"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "applications_reply_due_at_index" ON "applications" USING btree ("reply_due_at") WHERE not "applications"."reply_tallied";--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "candidate_entries_edited_at_user_id_index" ON "candidate_entries" USING btree ("edited_at","user_id");--> statement-breakpoint
CREATE INDEX "candidate_entries_user_id_index" ON "candidate_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "candidate_entries_lexemes_index" ON "candidate_entries" USING gin ("lexemes") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE UNIQUE INDEX "candidate_lists_name_index" ON "candidate_lists" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "candidate_notes_user_id_org_id_created_at_index" ON "candidate_notes" USING btree ("user_id","org_id","created_at");--> statement-breakpoint
CREATE INDEX "candidate_notes_author_id_index" ON "candidate_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "candidate_searches_admin_id_org_id_index" ON "candidate_searches" USING btree ("admin_id","org_id");--> statement-breakpoint
CREATE INDEX "candidate_searches_next_check_at_index" ON "candidate_searches" USING btree ("next_check_at") WHERE "candidate_searches"."alerts";--> statement-breakpoint
CREATE INDEX "candidate_sightings_user_id_index" ON "candidate_sightings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "candidate_sightings_vacancy_id_index" ON "candidate_sightings" USING btree ("vacancy_id");--> statement-breakpoint
CREATE INDEX "known_candidates_user_id_index" ON "known_candidates" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "listed_candidates_list_id_created_at_user_id_index" ON "listed_candidates" USING btree ("list_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "set_aside_candidates_user_id_index" ON "set_aside_candidates" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_image_id_index" ON "messages" USING btree ("image_id") WHERE "messages"."image_id" is not null;--> statement-breakpoint
CREATE INDEX "thread_sides_user_id_updated_at_thread_id_index" ON "thread_sides" USING btree ("user_id","updated_at","thread_id");--> statement-breakpoint
CREATE INDEX "threads_second_id_index" ON "threads" USING btree ("second_id");--> statement-breakpoint
CREATE INDEX "cvs_user_id_index" ON "cvs" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cvs_file_id_index" ON "cvs" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "default_cvs_cv_id_index" ON "default_cvs" USING btree ("cv_id");--> statement-breakpoint
CREATE INDEX "follows_target_id_created_at_index" ON "follows" USING btree ("target_id","created_at");--> statement-breakpoint
CREATE INDEX "group_members_group_id_joined_at_user_id_index" ON "group_members" USING btree ("group_id","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "groups_owner_id_index" ON "groups" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "message_templates_org_id_decision_label_index" ON "message_templates" USING btree ("org_id","decision","label");--> statement-breakpoint
CREATE INDEX "team_notes_application_id_created_at_index" ON "team_notes" USING btree ("application_id","created_at");--> statement-breakpoint
CREATE INDEX "team_notes_author_id_index" ON "team_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "team_ratings_author_id_index" ON "team_ratings" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "vacancy_viewers_user_id_index" ON "vacancy_viewers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invitations_vacancy_id_created_at_id_index" ON "invitations" USING btree ("vacancy_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invitations_org_id_created_at_index" ON "invitations" USING btree ("org_id","created_at");--> statement-breakpoint
CREATE INDEX "invitations_sender_id_index" ON "invitations" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "waiting_mail_due_at_index" ON "waiting_mail" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "waiting_mail_user_id_index" ON "waiting_mail" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "application_fits_scores_index" ON "application_fits" USING btree ("vacancy_id","demand","application_id","score");--> statement-breakpoint
CREATE INDEX "indexed_fields_user_id_index" ON "indexed_fields" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "indexed_fields_written_in_index" ON "indexed_fields" USING btree ("written_in");--> statement-breakpoint
CREATE INDEX "indexed_titles_written_in_index" ON "indexed_titles" USING btree ("written_in");--> statement-breakpoint
CREATE INDEX "indexed_vacancies_written_in_index" ON "indexed_vacancies" USING btree ("written_in");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_id_index" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reports_user_id_index" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","target_path") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "interviews_opportunity_id_index" ON "interviews" USING btree ("opportunity_id");--> statement-breakpoint
CREATE INDEX "interviews_application_id_index" ON "interviews" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "interviews_org_id_starts_at_index" ON "interviews" USING btree ("org_id","starts_at");--> statement-breakpoint
CREATE INDEX "interviews_remind_at_index" ON "interviews" USING btree ("remind_at") WHERE "interviews"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "offers_opportunity_id_index" ON "offers" USING btree ("opportunity_id");--> statement-breakpoint
CREATE INDEX "offers_application_id_index" ON "offers" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "offers_org_id_status_index" ON "offers" USING btree ("org_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_standing_index" ON "offers" USING btree ("application_id") WHERE "offers"."status" in ('open', 'accepted');--> statement-breakpoint
CREATE INDEX "offers_remind_at_index" ON "offers" USING btree ("remind_at") WHERE "offers"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "opportunities_user_id_moved_at_id_index" ON "opportunities" USING btree ("user_id","moved_at","id");--> statement-breakpoint
CREATE INDEX "opportunities_vacancy_id_index" ON "opportunities" USING btree ("vacancy_id");--> statement-breakpoint
CREATE INDEX "opportunities_application_id_index" ON "opportunities" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "opportunity_contacts_opportunity_id_index" ON "opportunity_contacts" USING btree ("opportunity_id");--> statement-breakpoint
CREATE INDEX "opportunity_moves_opportunity_id_created_at_index" ON "opportunity_moves" USING btree ("opportunity_id","created_at");--> statement-breakpoint
CREATE INDEX "opportunity_moves_interview_id_index" ON "opportunity_moves" USING btree ("interview_id");--> statement-breakpoint
CREATE INDEX "opportunity_moves_offer_id_index" ON "opportunity_moves" USING btree ("offer_id");--> statement-breakpoint
CREATE INDEX "opportunity_tasks_opportunity_id_index" ON "opportunity_tasks" USING btree ("opportunity_id");--> statement-breakpoint
CREATE INDEX "opportunity_tasks_remind_at_index" ON "opportunity_tasks" USING btree ("remind_at") WHERE "opportunity_tasks"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "organization_admins_user_id_org_id_index" ON "organization_admins" USING btree ("user_id","org_id");--> statement-breakpoint
CREATE INDEX "organizations_logo_id_index" ON "organizations" USING btree ("logo_id");--> statement-breakpoint
CREATE INDEX "verification_requests_created_at_org_id_index" ON "verification_requests" USING btree ("created_at","org_id");--> statement-breakpoint
CREATE INDEX "verification_requests_requester_id_index" ON "verification_requests" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "comments_thread_index" ON "comments" USING btree ("post_id",coalesce("parent_id", "id"),"id");--> statement-breakpoint
CREATE INDEX "comments_parent_id_index" ON "comments" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_user_id_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "post_files_file_id_index" ON "post_files" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_created_at_id_index" ON "posts" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_group_id_created_at_id_index" ON "posts" USING btree ("group_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_user_id_index" ON "posts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "preferences_open_index" ON "preferences" USING btree ("user_id") WHERE "preferences"."open_to_work";--> statement-breakpoint
CREATE INDEX "preferences_withheld_index" ON "preferences" USING btree ("user_id") WHERE not "preferences"."discoverable" or "preferences"."hidden_field_ids" <> '{}';--> statement-breakpoint
CREATE INDEX "featured_picks_post_id_index" ON "featured_picks" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "featured_picks_entry_id_index" ON "featured_picks" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "presence_sights_viewer_id_index" ON "presence_sights" USING btree ("viewer_id");--> statement-breakpoint
CREATE INDEX "presence_sights_day_index" ON "presence_sights" USING brin ("day");--> statement-breakpoint
CREATE INDEX "entries_field_id_order_index" ON "entries" USING btree ("field_id","order");--> statement-breakpoint
CREATE INDEX "entries_user_id_index" ON "entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entries_file_id_index" ON "entries" USING btree ("file_id") WHERE "entries"."file_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "fields_user_id_name_index" ON "fields" USING btree ("user_id",lower("name"));--> statement-breakpoint
CREATE INDEX "fields_name_index" ON "fields" USING btree (lower("name"),"user_id");--> statement-breakpoint
CREATE INDEX "members_photo_id_index" ON "members" USING btree ("photo_id") WHERE "members"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "recommendation_requests_to_user_id_created_at_id_index" ON "recommendation_requests" USING btree ("to_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "recommendation_requests_from_user_id_to_user_id_index" ON "recommendation_requests" USING btree ("from_user_id","to_user_id");--> statement-breakpoint
CREATE INDEX "recommendation_requests_field_id_index" ON "recommendation_requests" USING btree ("field_id");--> statement-breakpoint
CREATE INDEX "recommendations_subject_id_created_at_id_index" ON "recommendations" USING btree ("subject_id","created_at","id");--> statement-breakpoint
CREATE INDEX "recommendations_author_id_index" ON "recommendations" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "recommendations_field_id_index" ON "recommendations" USING btree ("field_id");--> statement-breakpoint
CREATE INDEX "alerted_vacancies_created_at_index" ON "alerted_vacancies" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "alerted_vacancies_vacancy_id_index" ON "alerted_vacancies" USING btree ("vacancy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "saved_searches_distinct_index" ON "saved_searches" USING btree ("user_id","criteria");--> statement-breakpoint
CREATE INDEX "saved_searches_due_index" ON "saved_searches" USING btree ("next_check_at") WHERE "saved_searches"."alerts";--> statement-breakpoint
CREATE INDEX "group_search_entries_listed_at_id_index" ON "group_search_entries" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "group_search_entries_lexemes_index" ON "group_search_entries" USING gin ("lexemes") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "known_words_word_index" ON "known_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "member_search_entries_listed_at_id_index" ON "member_search_entries" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "member_search_entries_lexemes_index" ON "member_search_entries" USING gin ("lexemes") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "organization_search_entries_listed_at_id_index" ON "organization_search_entries" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "organization_search_entries_lexemes_index" ON "organization_search_entries" USING gin ("lexemes") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "vacancy_search_entries_listed_at_id_index" ON "vacancy_search_entries" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "vacancy_search_entries_lexemes_index" ON "vacancy_search_entries" USING gin ("lexemes") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "dismissed_jobs_vacancy_id_index" ON "dismissed_jobs" USING btree ("vacancy_id");--> statement-breakpoint
CREATE INDEX "team_invitations_user_id_created_at_org_id_index" ON "team_invitations" USING btree ("user_id","created_at","org_id");--> statement-breakpoint
CREATE INDEX "team_invitations_inviter_id_index" ON "team_invitations" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "vacancies_org_id_created_at_id_index" ON "vacancies" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vacancies_org_id_import_key_index" ON "vacancies" USING btree ("org_id","import_key") WHERE "vacancies"."import_key" is not null;--> statement-breakpoint
CREATE INDEX "vacancies_closing_index" ON "vacancies" USING btree ("closes_at") WHERE "vacancies"."status" = 'open' and "vacancies"."closes_at" is not null;