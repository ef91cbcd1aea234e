CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flight_id" text NOT NULL,
	"push_token" text NOT NULL,
	"use_24h" boolean NOT NULL,
	CONSTRAINT "subscriptions_token_flight_unique" UNIQUE("push_token","flight_id")
);
--> statement-breakpoint
CREATE TABLE "watched_flights" (
	"id" text PRIMARY KEY NOT NULL,
	"flight_number" text NOT NULL,
	"origin_code" text NOT NULL,
	"destination_code" text NOT NULL,
	"departure_date" date NOT NULL,
	"announced_state" json,
	"observed_at" timestamp with time zone,
	"is_on_board" boolean DEFAULT false NOT NULL,
	"next_check_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_flight_id_watched_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."watched_flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_flight_id_index" ON "subscriptions" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "watched_flights_departure_date_index" ON "watched_flights" USING btree ("departure_date");--> statement-breakpoint
CREATE INDEX "watched_flights_next_check_at_index" ON "watched_flights" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "watched_flights_expires_at_index" ON "watched_flights" USING btree ("expires_at");