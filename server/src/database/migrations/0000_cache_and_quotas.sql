CREATE TABLE "cache_entries" (
	"key" text PRIMARY KEY NOT NULL,
	"value" json NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_states" (
	"provider" text PRIMARY KEY NOT NULL,
	"last_success_at" timestamp with time zone,
	"paused_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "provider_usage" (
	"provider" text NOT NULL,
	"utc_date" date NOT NULL,
	"share" text NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "provider_usage_provider_utc_date_share_pk" PRIMARY KEY("provider","utc_date","share")
);
--> statement-breakpoint
CREATE INDEX "cache_entries_fetched_at_index" ON "cache_entries" USING btree ("fetched_at");