CREATE TYPE "public"."import_source" AS ENUM('file', 'setlistfm');--> statement-breakpoint
CREATE TYPE "public"."import_state" AS ENUM('fetching', 'draft', 'saving', 'completed', 'undone', 'failed');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('shared_show', 'suggestion', 'invite_claimed', 'new_follower');--> statement-breakpoint
CREATE TYPE "public"."request_priority" AS ENUM('live', 'background');--> statement-breakpoint
CREATE TYPE "public"."date_precision" AS ENUM('day', 'month', 'year');--> statement-breakpoint
CREATE TYPE "public"."show_kind" AS ENUM('first', 'repeat', 'surprise');--> statement-breakpoint
CREATE TYPE "public"."show_visibility" AS ENUM('followers', 'private');--> statement-breakpoint
CREATE TYPE "public"."follow_state" AS ENUM('requested', 'accepted');--> statement-breakpoint
CREATE TYPE "public"."invite_state" AS ENUM('open', 'claimed', 'expired');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('spam', 'harassment', 'inappropriate', 'impersonation', 'other');--> statement-breakpoint
CREATE TYPE "public"."show_mate_state" AS ENUM('suggested', 'accepted', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('sign_in', 'delete_account');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('unconfirmed', 'active', 'suspended', 'deleted');--> statement-breakpoint
CREATE TABLE "festival_editions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"year" integer NOT NULL,
	"city" text NOT NULL,
	"venue_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"listed_set_count" integer DEFAULT 0 NOT NULL,
	"is_official" boolean DEFAULT false NOT NULL,
	"author_id" uuid,
	"is_shared" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "festival_sets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"edition_id" uuid NOT NULL,
	"artist_name" text NOT NULL,
	"normalized_artist_name" text DEFAULT '' NOT NULL,
	"artist_mbid" text,
	"stage" text,
	"date" date NOT NULL,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"day_ends_at" timestamp (3) with time zone NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"setlist_id" text,
	"setlist_url" text,
	"is_listed" boolean DEFAULT true NOT NULL,
	"author_id" uuid,
	"is_cancelled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "festival_restore_keys" (
	"edition_id" uuid PRIMARY KEY NOT NULL,
	"key" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_pages" (
	"import_id" uuid NOT NULL,
	"page" integer NOT NULL,
	"shows" jsonb NOT NULL,
	CONSTRAINT "import_pages_import_id_page_pk" PRIMARY KEY("import_id","page")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"source" "import_source" NOT NULL,
	"name" text NOT NULL,
	"state" "import_state" NOT NULL,
	"processed_count" integer DEFAULT 0 NOT NULL,
	"total_count" integer,
	"next_page" integer DEFAULT 1 NOT NULL,
	"resumes_at" timestamp (3) with time zone,
	"failure_code" text,
	"imported_count" integer DEFAULT 0 NOT NULL,
	"skipped_count" integer DEFAULT 0 NOT NULL,
	"kept_count" integer DEFAULT 0 NOT NULL,
	"pinned_show_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"actor_id" uuid NOT NULL,
	"ref_id" uuid NOT NULL,
	"show_id" uuid,
	"actor_show_id" uuid,
	"group_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"token" text NOT NULL,
	"notification_id" uuid NOT NULL,
	CONSTRAINT "push_deliveries_token_notification_id_pk" PRIMARY KEY("token","notification_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" json,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "provider_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"is_pending" boolean NOT NULL,
	"value" json,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_cooldowns" (
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_requests" (
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"priority" "request_priority" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"slot" smallint NOT NULL,
	"show_id" uuid NOT NULL,
	CONSTRAINT "favorites_user_id_slot_pk" PRIMARY KEY("user_id","slot"),
	CONSTRAINT "favorites_slot_range" CHECK (slot between 1 and 4)
);
--> statement-breakpoint
CREATE TABLE "show_tombstones" (
	"user_id" uuid NOT NULL,
	"show_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "show_tombstones_show_id_user_id_pk" PRIMARY KEY("show_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "shows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"artist_name" text NOT NULL,
	"artist_mbid" text,
	"venue_name" text NOT NULL,
	"name_key" uuid NOT NULL,
	"city" text NOT NULL,
	"date" date NOT NULL,
	"date_precision" date_precision DEFAULT 'day' NOT NULL,
	"supporting_artists" text[] DEFAULT '{}' NOT NULL,
	"setlist_id" text,
	"setlist_url" text,
	"festival_edition_id" uuid,
	"festival_set_id" uuid,
	"stars" smallint,
	"review" text,
	"kind" "show_kind" NOT NULL,
	"photo_key" uuid,
	"design_seed" bigint NOT NULL,
	"visibility" "show_visibility" DEFAULT 'followers' NOT NULL,
	"suggested_show_id" uuid,
	"import_id" uuid,
	"import_fingerprint" text,
	"field_edit_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shows_stars_range" CHECK (stars between 1 and 4)
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"state" "follow_state" DEFAULT 'accepted' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"inviter_id" uuid,
	"show_id" uuid,
	"state" "invite_state" DEFAULT 'open' NOT NULL,
	"claimed_by" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"show_id" uuid,
	"reason" "report_reason" NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "show_mates" (
	"show_id" uuid NOT NULL,
	"mate_user_id" uuid NOT NULL,
	"state" "show_mate_state" DEFAULT 'suggested' NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "show_mates_show_id_mate_user_id_pk" PRIMARY KEY("show_id","mate_user_id")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"requested_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_unique" UNIQUE("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"handle" text NOT NULL,
	"has_chosen_handle" boolean DEFAULT false NOT NULL,
	"email" text,
	"status" "user_status" DEFAULT 'unconfirmed' NOT NULL,
	"avatar_key" uuid,
	"requires_follow_approval" boolean DEFAULT false NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"favorites_revision" bigint DEFAULT 0 NOT NULL,
	"favorites_updated_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "festival_editions" ADD CONSTRAINT "festival_editions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_sets" ADD CONSTRAINT "festival_sets_edition_id_festival_editions_id_fk" FOREIGN KEY ("edition_id") REFERENCES "public"."festival_editions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_sets" ADD CONSTRAINT "festival_sets_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "festival_restore_keys" ADD CONSTRAINT "festival_restore_keys_edition_id_festival_editions_id_fk" FOREIGN KEY ("edition_id") REFERENCES "public"."festival_editions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_pages" ADD CONSTRAINT "import_pages_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_show_id_shows_id_fk" FOREIGN KEY ("actor_show_id") REFERENCES "public"."shows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "show_tombstones" ADD CONSTRAINT "show_tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_festival_edition_id_festival_editions_id_fk" FOREIGN KEY ("festival_edition_id") REFERENCES "public"."festival_editions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_festival_set_id_festival_sets_id_fk" FOREIGN KEY ("festival_set_id") REFERENCES "public"."festival_sets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shows" ADD CONSTRAINT "shows_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "show_mates" ADD CONSTRAINT "show_mates_show_id_shows_id_fk" FOREIGN KEY ("show_id") REFERENCES "public"."shows"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "show_mates" ADD CONSTRAINT "show_mates_mate_user_id_users_id_fk" FOREIGN KEY ("mate_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_avatar_key_media_key_fk" FOREIGN KEY ("avatar_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "festival_editions_author_id_index" ON "festival_editions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "festival_editions_official_index" ON "festival_editions" USING btree ("id") WHERE is_official;--> statement-breakpoint
CREATE INDEX "festival_sets_edition_id_is_listed_index" ON "festival_sets" USING btree ("edition_id","is_listed");--> statement-breakpoint
CREATE INDEX "festival_sets_artist_search_index" ON "festival_sets" USING gin ("normalized_artist_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "festival_sets_author_id_index" ON "festival_sets" USING btree ("author_id") WHERE author_id is not null;--> statement-breakpoint
CREATE INDEX "imports_user_id_created_at_index" ON "imports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_actor_id_user_id_type_ref_id_index" ON "notifications" USING btree ("actor_id","user_id","type","ref_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_group_index" ON "notifications" USING btree ("group_id","user_id","created_at","id") WHERE group_id is not null;--> statement-breakpoint
CREATE INDEX "notifications_show_id_index" ON "notifications" USING btree ("show_id");--> statement-breakpoint
CREATE INDEX "notifications_actor_show_id_index" ON "notifications" USING btree ("actor_show_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_notification_id_index" ON "push_deliveries" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expire_index" ON "rate_limits" USING btree ("expire");--> statement-breakpoint
CREATE INDEX "provider_requests_scheduled_at_index" ON "provider_requests" USING btree ("scheduled_at");--> statement-breakpoint
CREATE UNIQUE INDEX "favorites_show_id_index" ON "favorites" USING btree ("show_id");--> statement-breakpoint
CREATE INDEX "show_tombstones_user_id_revision_index" ON "show_tombstones" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "shows_user_id_revision_id_index" ON "shows" USING btree ("user_id","revision","id");--> statement-breakpoint
CREATE INDEX "shows_user_id_date_id_index" ON "shows" USING btree ("user_id","date","id");--> statement-breakpoint
CREATE INDEX "shows_name_key_date_user_id_index" ON "shows" USING btree ("name_key","date","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "shows_setlist_id_user_id_index" ON "shows" USING btree ("setlist_id","user_id") WHERE setlist_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "shows_festival_set_id_user_id_index" ON "shows" USING btree ("festival_set_id","user_id") WHERE festival_set_id is not null;--> statement-breakpoint
CREATE INDEX "shows_festival_edition_id_user_id_index" ON "shows" USING btree ("festival_edition_id","user_id") WHERE festival_edition_id is not null;--> statement-breakpoint
CREATE INDEX "shows_user_id_festival_edition_id_index" ON "shows" USING btree ("user_id","festival_edition_id") WHERE festival_edition_id is not null;--> statement-breakpoint
CREATE INDEX "shows_photo_key_index" ON "shows" USING btree ("photo_key") WHERE photo_key is not null;--> statement-breakpoint
CREATE INDEX "shows_suggested_show_id_index" ON "shows" USING btree ("suggested_show_id") WHERE suggested_show_id is not null;--> statement-breakpoint
CREATE INDEX "shows_import_id_index" ON "shows" USING btree ("import_id") WHERE import_id is not null;--> statement-breakpoint
CREATE INDEX "shows_feed_index" ON "shows" USING btree ("user_id","published_at","id","festival_edition_id") WHERE visibility = 'followers' and published_at is not null and import_id is null;--> statement-breakpoint
CREATE INDEX "shows_awaiting_publication_index" ON "shows" USING btree ("festival_set_id") WHERE visibility = 'followers' and published_at is null and festival_set_id is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_following_index" ON "follows" USING btree ("follower_id","state","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "follows_followers_index" ON "follows" USING btree ("followee_id","state","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "invites_inviter_id_index" ON "invites" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "invites_show_id_index" ON "invites" USING btree ("show_id");--> statement-breakpoint
CREATE INDEX "invites_claimed_by_index" ON "invites" USING btree ("claimed_by");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reported_user_id_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "reports_show_id_index" ON "reports" USING btree ("show_id");--> statement-breakpoint
CREATE INDEX "show_mates_mate_user_id_created_at_show_id_index" ON "show_mates" USING btree ("mate_user_id","created_at","show_id");--> statement-breakpoint
CREATE INDEX "media_user_id_index" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_handle_prefix_index" ON "users" USING btree ("handle" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_avatar_key_index" ON "users" USING btree ("avatar_key") WHERE avatar_key is not null;--> statement-breakpoint
CREATE INDEX "users_status_id_index" ON "users" USING btree ("status","id") WHERE status <> 'active';