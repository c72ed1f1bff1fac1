CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"recipient_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"method" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"row_version" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_method_subject_unique" UNIQUE("method","subject")
);
--> statement-breakpoint
CREATE TABLE "card_shares" (
	"slug" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"grade" text NOT NULL,
	"signature_png" "bytea",
	"signature_version" text,
	CONSTRAINT "card_shares_userId_kind_refId_grade_unique" UNIQUE("user_id","kind","ref_id","grade")
);
--> statement-breakpoint
CREATE TABLE "artists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"match_key" text DEFAULT '' NOT NULL,
	"is_imported" boolean DEFAULT false NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "artists_nameKey_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "artworks" (
	"id" text PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lyric_versions" (
	"song_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"lines" json NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "lyric_versions_song_id_version_pk" PRIMARY KEY("song_id","version")
);
--> statement-breakpoint
CREATE TABLE "songs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"artist_id" uuid NOT NULL,
	"title" text NOT NULL,
	"title_key" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"title_heads" text[] DEFAULT '{}' NOT NULL,
	"is_imported" boolean DEFAULT false NOT NULL,
	"genre" text DEFAULT 'other' NOT NULL,
	"artwork_id" text,
	"video_id" text,
	"external_track_id" text,
	"rights_note" text,
	"lyrics_version" integer,
	"taken_down_at" timestamp with time zone,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "songs_artistId_titleKey_unique" UNIQUE("artist_id","title_key")
);
--> statement-breakpoint
CREATE TABLE "desk_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "editors" (
	"email" text PRIMARY KEY NOT NULL,
	"granted_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"song_id" uuid,
	"base_version" integer,
	"revision" integer DEFAULT 1 NOT NULL,
	"details" json NOT NULL,
	"lines" json NOT NULL,
	"replaced_lines" json,
	"looked_up_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_by" text NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "drafts_songId_unique" UNIQUE("song_id")
);
--> statement-breakpoint
CREATE TABLE "dictionaries" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "dictionaries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"revision" text NOT NULL,
	"attribution" text NOT NULL,
	"words" integer NOT NULL,
	CONSTRAINT "dictionaries_title_unique" UNIQUE("title")
);
--> statement-breakpoint
CREATE TABLE "dictionary_words" (
	"dictionary_id" integer NOT NULL,
	"term" text NOT NULL,
	"reading" text NOT NULL,
	"meaning_ko" text,
	"jlpt" text
);
--> statement-breakpoint
CREATE TABLE "own_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"lemma" text NOT NULL,
	"reading" text NOT NULL,
	"role" text NOT NULL,
	"variants" text[] NOT NULL,
	"pos" text NOT NULL,
	"jlpt" text NOT NULL,
	"meaning_ko" text NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "own_entries_lemma_reading_role_unique" UNIQUE("lemma","reading","role")
);
--> statement-breakpoint
CREATE TABLE "song_requests" (
	"user_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "song_requests_user_id_song_id_pk" PRIMARY KEY("user_id","song_id")
);
--> statement-breakpoint
CREATE TABLE "word_reports" (
	"user_id" uuid NOT NULL,
	"song_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"lemma" text NOT NULL,
	"fault" text NOT NULL,
	CONSTRAINT "word_reports_user_id_song_id_lemma_fault_pk" PRIMARY KEY("user_id","song_id","lemma","fault")
);
--> statement-breakpoint
CREATE TABLE "karaoke_releases" (
	"chain" text NOT NULL,
	"chain_song_no" text NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"title_ko" text DEFAULT '' NOT NULL,
	"artist_ko" text DEFAULT '' NOT NULL,
	"release_date" date NOT NULL,
	"song_id" uuid NOT NULL,
	CONSTRAINT "karaoke_releases_chain_chain_song_no_pk" PRIMARY KEY("chain","chain_song_no")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"song_id" uuid PRIMARY KEY NOT NULL,
	"keys" json NOT NULL,
	"grams" integer[] NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "study_events" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"event" jsonb NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "study_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "study_rows" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"value" jsonb NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "study_rows_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_shares" ADD CONSTRAINT "card_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lyric_versions" ADD CONSTRAINT "lyric_versions_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_artist_id_artists_id_fk" FOREIGN KEY ("artist_id") REFERENCES "public"."artists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "songs" ADD CONSTRAINT "songs_artwork_id_artworks_id_fk" FOREIGN KEY ("artwork_id") REFERENCES "public"."artworks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "desk_sessions" ADD CONSTRAINT "desk_sessions_email_editors_email_fk" FOREIGN KEY ("email") REFERENCES "public"."editors"("email") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dictionary_words" ADD CONSTRAINT "dictionary_words_dictionary_id_dictionaries_id_fk" FOREIGN KEY ("dictionary_id") REFERENCES "public"."dictionaries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_requests" ADD CONSTRAINT "song_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "song_requests" ADD CONSTRAINT "song_requests_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_reports" ADD CONSTRAINT "word_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "word_reports" ADD CONSTRAINT "word_reports_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "karaoke_releases" ADD CONSTRAINT "karaoke_releases_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_song_id_songs_id_fk" FOREIGN KEY ("song_id") REFERENCES "public"."songs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_events" ADD CONSTRAINT "study_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_rows" ADD CONSTRAINT "study_rows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "songs_title_heads_index" ON "songs" USING gin ("title_heads") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "dictionary_words_term_index" ON "dictionary_words" USING btree ("term");--> statement-breakpoint
CREATE INDEX "song_requests_song_id_index" ON "song_requests" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "word_reports_song_id_index" ON "word_reports" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "karaoke_releases_song_id_index" ON "karaoke_releases" USING btree ("song_id");--> statement-breakpoint
CREATE INDEX "karaoke_releases_release_date_chain_chain_song_no_index" ON "karaoke_releases" USING btree ("release_date","chain","chain_song_no");--> statement-breakpoint
CREATE INDEX "search_entries_grams_index" ON "search_entries" USING gin ("grams");--> statement-breakpoint
CREATE INDEX "study_rows_user_id_version_index" ON "study_rows" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "study_rows_learners_of_song" ON "study_rows" USING btree ("id") WHERE "study_rows"."kind" = 'study';