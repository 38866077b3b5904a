CREATE TABLE `conflicts` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`base_content` text,
	`local_content` text,
	`local_receipt_blob_id` text,
	`paths` text NOT NULL,
	`local_author` text NOT NULL,
	`remote_author` text NOT NULL,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `dismissed_observations` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entries` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`path` text NOT NULL,
	`bytes` blob
);
--> statement-breakpoint
CREATE TABLE `account_entries` (
	`transaction_id` text NOT NULL,
	`date` text NOT NULL,
	`account_id` text NOT NULL,
	`amount_minor` integer
);
--> statement-breakpoint
CREATE INDEX `account_entries_by_transaction` ON `account_entries` (`transaction_id`);--> statement-breakpoint
CREATE INDEX `account_entries_by_account` ON `account_entries` (`account_id`,`date`,`amount_minor`);--> statement-breakpoint
CREATE TABLE `account_totals` (
	`account_id` text NOT NULL,
	`month` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`pending_count` integer NOT NULL,
	PRIMARY KEY(`account_id`, `month`)
);
--> statement-breakpoint
CREATE TABLE `category_entries` (
	`transaction_id` text NOT NULL,
	`date` text NOT NULL,
	`category_id` text NOT NULL,
	`flow` text NOT NULL,
	`home_minor` integer
);
--> statement-breakpoint
CREATE INDEX `category_entries_by_transaction` ON `category_entries` (`transaction_id`);--> statement-breakpoint
CREATE INDEX `category_entries_by_category` ON `category_entries` (`category_id`,`date`,`flow`,`home_minor`);--> statement-breakpoint
CREATE TABLE `category_totals` (
	`category_id` text NOT NULL,
	`month` text NOT NULL,
	`spent_minor` integer NOT NULL,
	`income_minor` integer NOT NULL,
	`pending_count` integer NOT NULL,
	PRIMARY KEY(`category_id`, `month`)
);
--> statement-breakpoint
CREATE INDEX `category_totals_by_month` ON `category_totals` (`month`);--> statement-breakpoint
CREATE INDEX `category_totals_for_rollover` ON `category_totals` (`category_id`,`month`,`spent_minor`,`pending_count`);--> statement-breakpoint
CREATE TABLE `index_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`commit_id` text,
	`context` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `record_files` (
	`path` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`record_id` text,
	`rank` integer NOT NULL,
	`problem` text,
	`content` text
);
--> statement-breakpoint
CREATE INDEX `record_files_by_id` ON `record_files` (`kind`,`record_id`);--> statement-breakpoint
CREATE INDEX `record_files_with_problem` ON `record_files` (`path`) WHERE "record_files"."problem" is not null;--> statement-breakpoint
CREATE TABLE `search_texts` (
	`search_text` text PRIMARY KEY NOT NULL,
	`payee_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`created_at` text NOT NULL,
	`type` text NOT NULL,
	`payee` text NOT NULL,
	`payee_key` text NOT NULL,
	`search_text` text NOT NULL,
	`account_id` text NOT NULL,
	`category_id` text,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`home_minor` integer,
	`transfer_account_id` text,
	`split_count` integer NOT NULL,
	`tags` text,
	`bill_id` text,
	`is_imported` integer NOT NULL,
	`created_by` text,
	`needs_rate` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `transactions_by_search_text` ON `transactions` (`search_text`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `transactions_by_payee` ON `transactions` (`payee_key`,`date`);--> statement-breakpoint
CREATE INDEX `transactions_by_bill` ON `transactions` (`bill_id`,`date`) WHERE "transactions"."bill_id" is not null;--> statement-breakpoint
CREATE INDEX `transactions_with_tags` ON `transactions` (`date`,`tags`) WHERE "transactions"."tags" is not null;--> statement-breakpoint
CREATE INDEX `transactions_needing_rate` ON `transactions` (`date`) WHERE "transactions"."needs_rate" = 1;--> statement-breakpoint
CREATE TABLE `rates` (
	`base` text NOT NULL,
	`quote` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`date` text NOT NULL,
	`value` text NOT NULL,
	`source` text NOT NULL,
	`is_final` integer NOT NULL,
	PRIMARY KEY(`base`, `quote`, `start_date`)
);
--> statement-breakpoint
CREATE TABLE `unavailable_rates` (
	`base` text NOT NULL,
	`quote` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	PRIMARY KEY(`base`, `quote`, `start_date`, `end_date`)
);
