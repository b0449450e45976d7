CREATE TABLE "change_marks" (
	"user_id" uuid NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL
);--> statement-breakpoint
CREATE TABLE "order_events" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "order_events_order_id_position_pk" PRIMARY KEY("order_id","position"),
	CONSTRAINT "order_events_type" CHECK ("order_events"."type" = any('{placed,accepted,rejected,cancelled,completed}'))
);--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_once";--> statement-breakpoint
DROP INDEX "notifications_unread";--> statement-breakpoint
-- These compare a status with a value of its enum, so they are made again once it is text.
DROP INDEX "offers_newest", "offers_newest_in_region", "offers_newest_in_region_scale", "offers_cheapest", "offers_cheapest_in_region", "offers_cheapest_in_region_scale", "offers_cheapest_in_class", "offers_cheapest_in_region_class", "offers_by_weight", "orders_one_pending";--> statement-breakpoint
ALTER TABLE "offers" DROP CONSTRAINT "offers_closed_when_empty";--> statement-breakpoint
ALTER TABLE "orders" DROP CONSTRAINT "orders_decided_at";--> statement-breakpoint
ALTER TABLE "orders" DROP CONSTRAINT "orders_completed_at";--> statement-breakpoint
ALTER TABLE "orders" DROP CONSTRAINT "orders_reason_when_rejected";--> statement-breakpoint
ALTER TABLE "device_tokens"
	ALTER COLUMN "platform" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "notifications"
	ALTER COLUMN "order_id" DROP NOT NULL,
	ALTER COLUMN "type" SET DATA TYPE text,
	ADD COLUMN "offer_id" uuid,
	ADD COLUMN "from_id" uuid,
	ADD COLUMN "requested_kg" integer,
	ADD COLUMN "total_mad" numeric(10, 2);--> statement-breakpoint
ALTER TABLE "offers"
	ALTER COLUMN "scale_type" SET DATA TYPE text,
	ALTER COLUMN "status" SET DATA TYPE text,
	ALTER COLUMN "status" SET DEFAULT 'active';--> statement-breakpoint
ALTER TABLE "orders"
	ALTER COLUMN "scale_type" SET DATA TYPE text,
	ALTER COLUMN "status" SET DATA TYPE text,
	ALTER COLUMN "status" SET DEFAULT 'pending',
	ALTER COLUMN "reject_code" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_closed_when_empty" CHECK ("offers"."remaining_kg" > 0 or "offers"."status" = 'closed');--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_decided_at" CHECK (("orders"."status" = 'pending') = ("orders"."decided_at" is null));--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_completed_at" CHECK (("orders"."status" = 'completed') = ("orders"."completed_at" is not null));--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_reason_when_rejected" CHECK ("orders"."status" = 'rejected' or num_nonnulls("orders"."reject_code", "orders"."reject_note", "orders"."reject_remaining_kg") = 0);--> statement-breakpoint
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
UPDATE "notifications" SET
	"offer_id" = "orders"."offer_id",
	"from_id" = CASE "notifications"."user_id" WHEN "orders"."buyer_id" THEN "orders"."farmer_id" ELSE "orders"."buyer_id" END,
	"requested_kg" = "orders"."requested_kg",
	"total_mad" = "orders"."total_mad"
FROM "orders" WHERE "orders"."id" = "notifications"."order_id";--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "offer_id" SET NOT NULL;--> statement-breakpoint
INSERT INTO "order_events" ("order_id", "position", "type", "created_at")
SELECT "orders"."id", "event"."position", "event"."type", "event"."at"
FROM "orders", LATERAL (VALUES
	(0, 'placed', "created_at"),
	(1, CASE "status" WHEN 'completed' THEN 'accepted' ELSE "status" END, "decided_at"),
	(2, 'completed', "completed_at")
) AS "event" ("position", "type", "at")
WHERE "event"."at" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "change_marks_of_user" ON "change_marks" USING btree ("user_id","xid");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id","order_id") WHERE not "notifications"."read";--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_platform" CHECK ("device_tokens"."platform" = any('{android,ios,web}'));--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_type" CHECK ("notifications"."type" = any('{order_created,order_accepted,order_rejected,order_cancelled,party_left}'));--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_status" CHECK ("offers"."status" = any('{active,paused,closed}'));--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_scale_type" CHECK ("offers"."scale_type" = any('{farm_scale,public_weighbridge,buyer_scale}'));--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_status" CHECK ("orders"."status" = any('{pending,accepted,rejected,cancelled,completed}'));--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_scale_type" CHECK ("orders"."scale_type" = any('{farm_scale,public_weighbridge,buyer_scale}'));--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_reject_code" CHECK ("orders"."reject_code" = any('{sold_out,offer_closed,not_enough_left,price_moved,birds_not_ready,sold_elsewhere}'));--> statement-breakpoint
DROP TYPE "public"."notification_type";--> statement-breakpoint
DROP TYPE "public"."offer_status";--> statement-breakpoint
DROP TYPE "public"."order_status";--> statement-breakpoint
DROP TYPE "public"."platform";--> statement-breakpoint
DROP TYPE "public"."reject_code";--> statement-breakpoint
DROP TYPE "public"."scale_type";
