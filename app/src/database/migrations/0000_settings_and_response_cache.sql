CREATE TABLE `cached_responses` (
	`cache_key` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL,
	`stored_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
