CREATE TABLE `car_rentals` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`confirmation` text,
	`company` text NOT NULL,
	`pickup_place` text NOT NULL,
	`pickup_at` text NOT NULL,
	`pickup_time_zone` text NOT NULL,
	`dropoff_place` text NOT NULL,
	`dropoff_at` text NOT NULL,
	`dropoff_time_zone` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `car_rentals_trip_id` ON `car_rentals` (`trip_id`);--> statement-breakpoint
CREATE TABLE `clock_cities` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`region` text NOT NULL,
	`tz` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `confirmed_subscriptions` (
	`flight_id` text NOT NULL,
	`push_token` text NOT NULL,
	`use24h` integer NOT NULL,
	PRIMARY KEY(`flight_id`, `push_token`)
);
--> statement-breakpoint
CREATE TABLE `flight_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`confirmation` text,
	`number` text NOT NULL,
	`airline` text NOT NULL,
	`from` text NOT NULL,
	`from_city` text NOT NULL,
	`depart` text NOT NULL,
	`depart_time_zone` text NOT NULL,
	`to` text NOT NULL,
	`to_city` text NOT NULL,
	`arrive` text NOT NULL,
	`arrive_time_zone` text NOT NULL,
	`check_in_url` text,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `flight_segments_trip_id` ON `flight_segments` (`trip_id`);--> statement-breakpoint
CREATE TABLE `followed_flights` (
	`flight_id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hotel_stays` (
	`id` text PRIMARY KEY NOT NULL,
	`trip_id` text NOT NULL,
	`confirmation` text,
	`hotel_name` text NOT NULL,
	`address` text,
	`check_in` text NOT NULL,
	`check_out` text NOT NULL,
	`hotel_ref` text,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `hotel_stays_trip_id` ON `hotel_stays` (`trip_id`);--> statement-breakpoint
CREATE TABLE `packing_items` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`text` text NOT NULL,
	`checked` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `packing_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `packing_items_list_id` ON `packing_items` (`list_id`);--> statement-breakpoint
CREATE TABLE `packing_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`trip_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`created_at` text NOT NULL,
	`is_followed` integer DEFAULT false NOT NULL,
	`airport_travel_minutes` integer DEFAULT 30 NOT NULL
);
