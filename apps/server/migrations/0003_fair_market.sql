CREATE TABLE "blocks" (
	"buyer_id" uuid NOT NULL,
	"farmer_id" uuid NOT NULL,
	"blocker_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "blocks_buyer_id_farmer_id_blocker_id_pk" PRIMARY KEY("buyer_id","farmer_id","blocker_id"),
	CONSTRAINT "blocks_by_a_party" CHECK ("blocks"."blocker_id" in ("blocks"."buyer_id", "blocks"."farmer_id"))
);
--> statement-breakpoint
CREATE TABLE "calendar" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"believed_on" date NOT NULL,
	"doubted_since" date
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"device" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"seen_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_checks" (
	"subject" text PRIMARY KEY NOT NULL,
	"times" timestamp with time zone[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"reporter_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reported_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "reports_reason" CHECK ("reports"."reason" = any('{fake,abuse,other}')),
	CONSTRAINT "reports_note_length" CHECK (char_length("reports"."note") between 0 and 300)
);
--> statement-breakpoint
DROP INDEX "device_tokens_of_user";--> statement-breakpoint
DROP INDEX "offers_newest";--> statement-breakpoint
DROP INDEX "offers_cheapest";--> statement-breakpoint
ALTER TABLE "password_attempts" ADD COLUMN "source" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "password_attempts" DROP CONSTRAINT "password_attempts_pkey";--> statement-breakpoint
ALTER TABLE "password_attempts" ADD CONSTRAINT "password_attempts_subject_source_pk" PRIMARY KEY("subject","source");--> statement-breakpoint
ALTER TABLE "device_tokens" ADD COLUMN "session_id" uuid;--> statement-breakpoint
-- Each user's three newest tokens go to their latest session. A user who is signed out everywhere keeps none.
UPDATE "device_tokens" t SET "session_id" = (SELECT "id" FROM "sessions" s WHERE s."user_id" = t."user_id" ORDER BY "refreshed_at" DESC, "id" LIMIT 1)
FROM (SELECT "id", row_number() OVER (PARTITION BY "user_id" ORDER BY "updated_at" DESC, "id") AS "rank" FROM "device_tokens") newest
WHERE newest."id" = t."id" AND newest."rank" <= 3;--> statement-breakpoint
DELETE FROM "device_tokens" WHERE "session_id" IS NULL;--> statement-breakpoint
ALTER TABLE "device_tokens" ALTER COLUMN "session_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_farmer_id_users_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_of_blocker" ON "blocks" USING btree ("blocker_id","created_at");--> statement-breakpoint
CREATE INDEX "known_devices_of_user" ON "known_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_of_reporter" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_of_reported" ON "reports" USING btree ("reported_id");--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_of_session" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_read" ON "notifications" USING btree ("created_at") WHERE "notifications"."read";--> statement-breakpoint
CREATE INDEX "offers_newest" ON "offers" USING btree ("region","created_at","id","available_from","total_kg","avg_weight_kg","scale_type","farmer_id") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest" ON "offers" USING btree ("region",(-"price_per_kg_mad"),"created_at","id","available_from","total_kg","avg_weight_kg","scale_type","farmer_id") WHERE "offers"."status" = 'active';