-- A database at schema version 1 (migration 0001), with rows in every table. Every later version must open it whole.
-- Never edit this file: it stands for the phones that have not updated yet.
CREATE TABLE `__drizzle_migrations` (id SERIAL PRIMARY KEY, hash text NOT NULL, created_at numeric);
CREATE TABLE `cached_responses` (
	`cache_key` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL,
	`stored_at_ms` integer NOT NULL
);
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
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
CREATE INDEX `car_rentals_trip_id` ON `car_rentals` (`trip_id`);
CREATE TABLE `clock_cities` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`region` text NOT NULL,
	`tz` text NOT NULL,
	`sort_order` integer NOT NULL
);
CREATE TABLE `confirmed_subscriptions` (
	`flight_id` text NOT NULL,
	`push_token` text NOT NULL,
	`use24h` integer NOT NULL,
	PRIMARY KEY(`flight_id`, `push_token`)
);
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
CREATE INDEX `flight_segments_trip_id` ON `flight_segments` (`trip_id`);
CREATE TABLE `followed_flights` (
	`flight_id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL
);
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
CREATE INDEX `hotel_stays_trip_id` ON `hotel_stays` (`trip_id`);
CREATE TABLE `packing_items` (
	`id` text PRIMARY KEY NOT NULL,
	`list_id` text NOT NULL,
	`text` text NOT NULL,
	`checked` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`list_id`) REFERENCES `packing_lists`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE INDEX `packing_items_list_id` ON `packing_items` (`list_id`);
CREATE TABLE `packing_lists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`trip_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE set null
);
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`created_at` text NOT NULL,
	`is_followed` integer DEFAULT false NOT NULL,
	`airport_travel_minutes` integer DEFAULT 30 NOT NULL
);
INSERT INTO __drizzle_migrations VALUES (NULL, '', 1799568775037), (NULL, '', 1799569469644);
INSERT INTO settings VALUES ('homeCurrency', '"EUR"'), ('use24h', 'true');
INSERT INTO cached_responses VALUES ('rates', '{"base":"USD","rates":{"USD":1,"EUR":0.9},"fetchedAt":"2027-01-10T12:00:00Z"}', 1799582400000), ('board', '{"flights":[],"fetchedAt":"2027-01-10T12:00:00Z"}', 1799582400000);
INSERT INTO trips VALUES ('trip-1', 'Été à St. Thomas 🌴', '2027-06-01', '2027-06-07', '2027-01-10T12:00:00.000Z', 1, 45), ('trip-2', 'Carnival', '2026-04-26', '2026-05-03', '2026-01-05T12:00:00.000Z', 0, 30);
INSERT INTO flight_segments VALUES ('flight-1', 'trip-1', 'QXK7LM', 'AA943', 'American Airlines', 'MIA', 'Miami', '2027-06-01T10:50', 'America/New_York', 'STT', 'St. Thomas', '2027-06-01T13:30', 'America/St_Thomas', 'https://aa.com/checkin');
INSERT INTO hotel_stays VALUES ('hotel-1', 'trip-1', 'HV-20418', 'Harbour View Inn', 'Charlotte Amalie', '2027-06-01', '2027-06-07', 'lp1234');
INSERT INTO car_rentals VALUES ('car-1', 'trip-1', NULL, 'Island Rentals', 'Airport', '2027-06-01T14:00', 'America/St_Thomas', 'Red Hook', '2027-06-07T11:00', 'America/St_Thomas');
INSERT INTO packing_lists VALUES ('list-1', 'Beach', 'trip-1', '2027-01-10T12:00:00.000Z'), ('list-2', 'Carry-on', NULL, '2027-01-10T12:01:00.000Z');
INSERT INTO packing_items VALUES ('item-1', 'list-1', 'Sunscreen', 1, 0), ('item-2', 'list-1', 'Snorkel', 0, 1);
INSERT INTO clock_cities VALUES ('city-1', 'Kathmandu', 'Nepal', 'Asia/Kathmandu', 0);
INSERT INTO followed_flights VALUES ('DL1850-ATL-STT-2027-01-10', '2027-01-10T12:00:00.000Z');
INSERT INTO confirmed_subscriptions VALUES ('DL1850-ATL-STT-2027-01-10', 'ExponentPushToken[fixture]', 1);
