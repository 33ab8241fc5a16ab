ALTER TABLE `expenses` ADD `addsReading` integer;--> statement-breakpoint
ALTER TABLE `outbox` ADD `baseFieldStamps` text;--> statement-breakpoint
ALTER TABLE `outbox` ADD `deletedWithVehicle` integer;--> statement-breakpoint
ALTER TABLE `records` ADD `fieldStamps` text;--> statement-breakpoint
ALTER TABLE `reminderRules` ADD `addedOn` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `trips` ADD `carriedM` integer;--> statement-breakpoint
ALTER TABLE `vehicles` ADD `soldOn` text;--> statement-breakpoint
UPDATE `reminderRules` SET `addedOn` = date(`updatedAt` / 1000, 'unixepoch', '+7 hours');
