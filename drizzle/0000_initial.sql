CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`vehicleId` text NOT NULL,
	`month` text NOT NULL,
	`category` text NOT NULL,
	`limitIdr` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `budgetsByMonth` ON `budgets` (`month`,`vehicleId`);--> statement-breakpoint
CREATE TABLE `cache` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`vehicleId` text NOT NULL,
	`date` text NOT NULL,
	`month` text NOT NULL,
	`category` text NOT NULL,
	`amountIdr` integer NOT NULL,
	`odometer` integer,
	`note` text,
	`receiptUrl` text,
	`serviceId` text
);
--> statement-breakpoint
CREATE INDEX `expensesByMonth` ON `expenses` (`month`,`category`,`amountIdr`);--> statement-breakpoint
CREATE INDEX `expensesByVehicle` ON `expenses` (`vehicleId`,`date`,`updatedAt`,`month`,`category`,`amountIdr`);--> statement-breakpoint
CREATE INDEX `expensesByDate` ON `expenses` (`date`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `mediaUploads` (
	`id` text PRIMARY KEY NOT NULL,
	`queuedAt` integer NOT NULL,
	`problem` text
);
--> statement-breakpoint
CREATE TABLE `odometerReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`vehicleId` text NOT NULL,
	`date` text NOT NULL,
	`km` integer NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `readingsByDate` ON `odometerReadings` (`vehicleId`,`date`,`km`);--> statement-breakpoint
CREATE INDEX `readingsByKm` ON `odometerReadings` (`vehicleId`,`km`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` text PRIMARY KEY NOT NULL,
	`baseUpdatedAt` integer,
	`baseContent` text,
	`problem` text,
	`problemParams` text
);
--> statement-breakpoint
CREATE TABLE `recording` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicleId` text,
	`startOdometer` integer,
	`state` text NOT NULL,
	`tracker` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordingPoints` (
	`seq` integer PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`t` integer NOT NULL,
	`startsSegment` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`vehicleId` text,
	`updatedAt` integer NOT NULL,
	`content` text
);
--> statement-breakpoint
CREATE INDEX `recordsByVehicle` ON `records` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `reminderRules` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`vehicleId` text NOT NULL,
	`component` text NOT NULL,
	`componentKey` text NOT NULL,
	`intervalKm` integer,
	`intervalMonths` integer,
	`lastDoneDate` text,
	`lastDoneKm` integer,
	`inspection` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `serviceItems` (
	`serviceId` text NOT NULL,
	`position` integer NOT NULL,
	`vehicleId` text NOT NULL,
	`date` text NOT NULL,
	`odometer` integer NOT NULL,
	`componentKey` text NOT NULL,
	`action` text NOT NULL,
	PRIMARY KEY(`serviceId`, `position`)
);
--> statement-breakpoint
CREATE INDEX `itemsByComponent` ON `serviceItems` (`vehicleId`,`componentKey`,`date`,`odometer`,`action`);--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`vehicleId` text NOT NULL,
	`date` text NOT NULL,
	`odometer` integer NOT NULL,
	`workshop` text,
	`notes` text,
	`receiptUrl` text,
	`items` text NOT NULL,
	`totalIdr` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `servicesByDate` ON `services` (`vehicleId`,`date`,`odometer`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`leadDays` integer NOT NULL,
	`units` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`vehicleId` text,
	`title` text NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text NOT NULL,
	`distanceM` integer NOT NULL,
	`durationS` integer NOT NULL,
	`movingS` integer NOT NULL,
	`startOdometer` integer,
	`date` text,
	`notes` text,
	`photoUrls` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tripsByStart` ON `trips` (`startedAt`);--> statement-breakpoint
CREATE INDEX `tripsByVehicle` ON `trips` (`vehicleId`,`startedAt`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`type` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer NOT NULL,
	`plate` text NOT NULL,
	`color` text,
	`vin` text,
	`engineNo` text,
	`fuel` text NOT NULL,
	`taxDueDate` text,
	`stnkExpiryDate` text,
	`photoUrls` text NOT NULL,
	`createdAt` text
);
