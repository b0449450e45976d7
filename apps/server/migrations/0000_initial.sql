CREATE TYPE "public"."notification_type" AS ENUM('order_created', 'order_accepted', 'order_rejected', 'order_cancelled');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('active', 'paused', 'closed');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('pending', 'accepted', 'rejected', 'cancelled', 'completed');--> statement-breakpoint
CREATE TYPE "public"."platform" AS ENUM('android', 'ios', 'web');--> statement-breakpoint
CREATE TYPE "public"."region" AS ENUM('MA-01', 'MA-02', 'MA-03', 'MA-04', 'MA-05', 'MA-06', 'MA-07', 'MA-08', 'MA-09', 'MA-10', 'MA-11', 'MA-12');--> statement-breakpoint
CREATE TYPE "public"."reject_code" AS ENUM('sold_out', 'offer_closed', 'not_enough_left', 'price_moved', 'birds_not_ready', 'sold_elsewhere');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('farmer', 'wholesaler');--> statement-breakpoint
CREATE TYPE "public"."scale_type" AS ENUM('farm_scale', 'public_weighbridge', 'buyer_scale');--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" "platform" NOT NULL,
	"updated_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"resource_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "notifications_once" UNIQUE("order_id","type")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"farmer_id" uuid NOT NULL,
	"avg_weight_kg" numeric(4, 2) NOT NULL,
	"total_kg" integer NOT NULL,
	"remaining_kg" integer NOT NULL,
	"scale_type" "scale_type" NOT NULL,
	"price_per_kg_mad" numeric(6, 2) NOT NULL,
	"region" "region" NOT NULL,
	"available_from" date NOT NULL,
	"note" text,
	"status" "offer_status" DEFAULT 'active' NOT NULL,
	"terms_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "offers_id_farmer" UNIQUE("id","farmer_id"),
	CONSTRAINT "offers_weight_range" CHECK ("offers"."avg_weight_kg" between 0.5 and 6),
	CONSTRAINT "offers_total_range" CHECK ("offers"."total_kg" between 50 and 100000),
	CONSTRAINT "offers_price_range" CHECK ("offers"."price_per_kg_mad" between 5 and 100),
	CONSTRAINT "offers_note_length" CHECK (char_length("offers"."note") between 0 and 300),
	CONSTRAINT "offers_remaining_range" CHECK ("offers"."remaining_kg" between 0 and "offers"."total_kg"),
	CONSTRAINT "offers_closed_when_empty" CHECK ("offers"."remaining_kg" > 0 or "offers"."status" = 'closed')
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"offer_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"farmer_id" uuid NOT NULL,
	"requested_kg" integer NOT NULL,
	"total_mad" numeric(10, 2) NOT NULL,
	"unit_price_mad" numeric(6, 2) NOT NULL,
	"avg_weight_kg" numeric(4, 2) NOT NULL,
	"scale_type" "scale_type" NOT NULL,
	"region" "region" NOT NULL,
	"ordered_available_from" date NOT NULL,
	"message" text,
	"status" "order_status" DEFAULT 'pending' NOT NULL,
	"reject_code" "reject_code",
	"reject_note" text,
	"reject_remaining_kg" integer,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"decided_at" timestamp with time zone,
	"completed_at" timestamp with time zone,
	CONSTRAINT "orders_requested_range" CHECK ("orders"."requested_kg" between 1 and 100000),
	CONSTRAINT "orders_total_exact" CHECK ("orders"."total_mad" = "orders"."requested_kg" * "orders"."unit_price_mad"),
	CONSTRAINT "orders_message_length" CHECK (char_length("orders"."message") between 0 and 300),
	CONSTRAINT "orders_reject_note_length" CHECK (char_length("orders"."reject_note") between 0 and 300),
	CONSTRAINT "orders_decided_at" CHECK (("orders"."status" = 'pending') = ("orders"."decided_at" is null)),
	CONSTRAINT "orders_completed_at" CHECK (("orders"."status" = 'completed') = ("orders"."completed_at" is not null)),
	CONSTRAINT "orders_reason_when_rejected" CHECK ("orders"."status" = 'rejected' or num_nonnulls("orders"."reject_code", "orders"."reject_note", "orders"."reject_remaining_kg") = 0)
);
--> statement-breakpoint
CREATE TABLE "password_attempts" (
	"subject" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"last_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identifier" text,
	"password_hash" text,
	"role" "role",
	"display_name" text,
	"region" "region",
	"phone" text,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_name_length" CHECK (char_length("users"."display_name") between 1 and 60),
	CONSTRAINT "users_whole_or_erased" CHECK (case when "users"."deleted_at" is null
        then num_nulls("users"."identifier", "users"."password_hash") = 0
          and num_nulls("users"."role", "users"."display_name", "users"."region", "users"."phone") in (0, 4)
        else num_nonnulls("users"."identifier", "users"."password_hash", "users"."display_name", "users"."phone") = 0 end)
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_farmer_id_users_id_fk" FOREIGN KEY ("farmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_offer_and_its_farmer" FOREIGN KEY ("offer_id","farmer_id") REFERENCES "public"."offers"("id","farmer_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_of_user" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_of_user" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "offers_of_farmer" ON "offers" USING btree ("farmer_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_newest" ON "offers" USING btree ("created_at","id","avg_weight_kg","scale_type") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_newest_in_region" ON "offers" USING btree ("region","created_at","id","avg_weight_kg") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_newest_in_region_scale" ON "offers" USING btree ("region","scale_type","created_at","id","avg_weight_kg") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest" ON "offers" USING btree ((-"price_per_kg_mad"),"created_at","id","avg_weight_kg","price_per_kg_mad","scale_type") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest_in_region" ON "offers" USING btree ("region",(-"price_per_kg_mad"),"created_at","id","avg_weight_kg","price_per_kg_mad") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest_in_region_scale" ON "offers" USING btree ("region","scale_type",(-"price_per_kg_mad"),"created_at","id","avg_weight_kg","price_per_kg_mad") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest_in_class" ON "offers" USING btree ((case when "avg_weight_kg" <= 1.79 then 'light'
    when "avg_weight_kg" <= 2.50 then 'standard' else 'heavy' end),(-"price_per_kg_mad"),"created_at","id","avg_weight_kg","price_per_kg_mad","scale_type") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest_in_region_class" ON "offers" USING btree ("region",(case when "avg_weight_kg" <= 1.79 then 'light'
    when "avg_weight_kg" <= 2.50 then 'standard' else 'heavy' end),(-"price_per_kg_mad"),"created_at","id","avg_weight_kg","price_per_kg_mad","scale_type") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_by_weight" ON "offers" USING btree ("region","scale_type","avg_weight_kg","price_per_kg_mad","created_at","id") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_pending" ON "orders" USING btree ("offer_id","buyer_id") WHERE "orders"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "orders_of_offer" ON "orders" USING btree ("offer_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_of_farmer" ON "orders" USING btree ("farmer_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_of_buyer" ON "orders" USING btree ("buyer_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "sessions_of_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_identifier" ON "users" USING btree ("identifier") WHERE "users"."identifier" is not null;