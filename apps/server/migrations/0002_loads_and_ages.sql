ALTER TABLE "notifications" DROP CONSTRAINT "notifications_type";--> statement-breakpoint
ALTER TABLE "order_events" DROP CONSTRAINT "order_events_type";--> statement-breakpoint
ALTER TABLE "orders" DROP CONSTRAINT "orders_reject_code";--> statement-breakpoint
DROP INDEX "offers_newest_in_region";--> statement-breakpoint
DROP INDEX "offers_newest_in_region_scale";--> statement-breakpoint
DROP INDEX "offers_cheapest_in_region";--> statement-breakpoint
DROP INDEX "offers_cheapest_in_region_scale";--> statement-breakpoint
DROP INDEX "offers_cheapest_in_class";--> statement-breakpoint
DROP INDEX "offers_cheapest_in_region_class";--> statement-breakpoint
DROP INDEX "offers_by_weight";--> statement-breakpoint
DROP INDEX "offers_newest";--> statement-breakpoint
DROP INDEX "offers_cheapest";--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "loaded_kg" integer;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "due_mad" numeric(10, 2);--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "available_from" date;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "label" text;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "excess_kg" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "confirmed_at" timestamp with time zone DEFAULT statement_timestamp() NOT NULL;--> statement-breakpoint
ALTER TABLE "order_events" ADD COLUMN "loaded_kg" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "pickup_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "loaded_kg" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "due_mad" numeric(10, 2);--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "reject_price_mad" numeric(6, 2);--> statement-breakpoint
CREATE INDEX "orders_closed_of_farmer" ON "orders" USING btree ("farmer_id","status",coalesce("completed_at", "decided_at"),"id","loaded_kg") WHERE "orders"."status" = any('{rejected,cancelled,completed}');--> statement-breakpoint
CREATE INDEX "orders_closed_of_buyer" ON "orders" USING btree ("buyer_id","status",coalesce("completed_at", "decided_at"),"id","loaded_kg") WHERE "orders"."status" = any('{rejected,cancelled,completed}');--> statement-breakpoint
CREATE INDEX "offers_newest" ON "offers" USING btree ("region","created_at","id","available_from","total_kg","avg_weight_kg","scale_type") WHERE "offers"."status" = 'active';--> statement-breakpoint
CREATE INDEX "offers_cheapest" ON "offers" USING btree ("region",(-"price_per_kg_mad"),"created_at","id","available_from","total_kg","avg_weight_kg","scale_type") WHERE "offers"."status" = 'active';--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_type" CHECK ("notifications"."type" = any('{order_created,order_accepted,order_rejected,order_cancelled,party_left,order_weighed,order_date_moved,offer_paused}'));--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_label_length" CHECK (char_length("offers"."label") between 0 and 40);--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_excess_when_empty" CHECK ("offers"."excess_kg" = 0 or ("offers"."excess_kg" > 0 and "offers"."remaining_kg" = 0));--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_type" CHECK ("order_events"."type" = any('{placed,accepted,rejected,cancelled,completed,weighed}'));--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_load" CHECK (case when "orders"."loaded_kg" is null then "orders"."due_mad" is null
        else "orders"."status" = 'completed' and "orders"."loaded_kg" >= 0
          and "orders"."due_mad" is not distinct from "orders"."loaded_kg" * "orders"."unit_price_mad" end);--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_reject_code" CHECK ("orders"."reject_code" = any('{sold_out,offer_closed,terms_changed,not_enough_left,price_moved,birds_not_ready,sold_elsewhere}'));