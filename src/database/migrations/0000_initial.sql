CREATE TABLE `budgets` (
	`category_id` text PRIMARY KEY NOT NULL,
	`monthly_limit` integer NOT NULL,
	`currency` text NOT NULL,
	`alert_at_pct` integer NOT NULL,
	`alerted_level` text NOT NULL,
	`alerted_month` text,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `card_cash_back_rates` (
	`card_id` text NOT NULL,
	`category_id` text NOT NULL,
	`percent` real NOT NULL,
	`is_demo` integer NOT NULL,
	PRIMARY KEY(`card_id`, `category_id`),
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `card_statements` (
	`card_id` text NOT NULL,
	`cycle_key` text NOT NULL,
	`closing_date` text NOT NULL,
	`nominal_due_date` text NOT NULL,
	`balance` integer NOT NULL,
	`minimum` integer NOT NULL,
	`credited_amount` integer NOT NULL,
	`is_confirmed` integer NOT NULL,
	`is_demo` integer NOT NULL,
	PRIMARY KEY(`card_id`, `cycle_key`),
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`last4` text,
	`currency` text NOT NULL,
	`credit_limit` integer NOT NULL,
	`minimum_due` integer NOT NULL,
	`statement_day` integer NOT NULL,
	`due_day` integer NOT NULL,
	`apr_percent` real,
	`shifts_to_business_day` integer NOT NULL,
	`autopay` text NOT NULL,
	`payment_account_id` text,
	`color_index` integer NOT NULL,
	`base_balance` integer NOT NULL,
	`balance_date` text NOT NULL,
	`open_cycle_key` text NOT NULL,
	`autopay_from_date` text NOT NULL,
	`overdue_marked_cycle_key` text,
	`overdue_cleared_cycle_key` text,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`payment_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `logged_prices` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`date` text NOT NULL,
	`price` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`product_id`) REFERENCES `own_products`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `logged_prices_by_product` ON `logged_prices` (`product_id`);--> statement-breakpoint
CREATE TABLE `own_products` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`merchant` text,
	`category` text NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	`url` text
);
--> statement-breakpoint
CREATE TABLE `price_drops` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`title` text NOT NULL,
	`currency` text NOT NULL,
	`kind` text NOT NULL,
	`price` integer NOT NULL,
	`compared_price` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `product_watches` (
	`product_id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`merchant` text,
	`category` text NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	`last_price` integer NOT NULL,
	`last_seen_date` text NOT NULL,
	`is_favorite` integer NOT NULL,
	`target_price` integer,
	`is_armed` integer NOT NULL,
	`reference_price` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_offers` (
	`id` text PRIMARY KEY NOT NULL,
	`region` text NOT NULL,
	`merchant` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`cashback_pct` real,
	`expiry_date` text,
	`description` text,
	`spending_category` text,
	`url` text,
	`is_saved` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `demo_sessions` (
	`start_date` text PRIMARY KEY NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_mappings` (
	`account_id` text NOT NULL,
	`layout_key` text NOT NULL,
	`mapping` text NOT NULL,
	`is_demo` integer NOT NULL,
	PRIMARY KEY(`account_id`, `layout_key`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`file_name` text NOT NULL,
	`row_count` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`balance_offset` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `net_worth_snapshots` (
	`month` text NOT NULL,
	`value` integer NOT NULL,
	`currency` text NOT NULL,
	`is_demo` integer NOT NULL,
	PRIMARY KEY(`month`, `is_demo`)
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`currency` text NOT NULL,
	`opening_balance` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`kind` text NOT NULL,
	`icon` text NOT NULL,
	`color_index` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goal_contributions` (
	`id` text PRIMARY KEY NOT NULL,
	`goal_id` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`goal_id`) REFERENCES `savings_goals`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `savings_goals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`target` integer NOT NULL,
	`due_date` text,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`type` text NOT NULL,
	`category_id` text,
	`to_account_id` text,
	`to_amount` integer,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`payment_id` text,
	`recurring_id` text,
	`import_id` text,
	`import_hash` text,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`to_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `transactions_by_account` ON `transactions` (`account_id`,`date`,`amount`);--> statement-breakpoint
CREATE INDEX `transactions_by_category` ON `transactions` (`category_id`,`account_id`,`type`,`date`,`amount`);--> statement-breakpoint
CREATE INDEX `transactions_by_destination` ON `transactions` (`to_account_id`,`to_amount`) WHERE to_account_id is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_payment` ON `transactions` (`payment_id`) WHERE payment_id is not null;--> statement-breakpoint
CREATE INDEX `transactions_by_rule` ON `transactions` (`recurring_id`) WHERE recurring_id is not null;--> statement-breakpoint
CREATE TABLE `loan_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`loan_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`installment_index` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`loan_id`) REFERENCES `loans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `loan_terms` (
	`loan_id` text NOT NULL,
	`first_index` integer NOT NULL,
	`first_due_date` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`frequency` text NOT NULL,
	`annual_rate_percent` real,
	`payment_amount` integer NOT NULL,
	`is_demo` integer NOT NULL,
	PRIMARY KEY(`loan_id`, `first_index`),
	FOREIGN KEY (`loan_id`) REFERENCES `loans`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `loans` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`principal` integer NOT NULL,
	`opening_balance` integer NOT NULL,
	`prior_payment_count` integer NOT NULL,
	`shifts_to_business_day` integer NOT NULL,
	`autopay_start_date` text,
	`payment_account_id` text,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`payment_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`kind` text NOT NULL,
	`cycle_key` text,
	`is_automatic` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payments_by_target` ON `payments` (`target_id`,`date`);--> statement-breakpoint
CREATE TABLE `payoff_choices` (
	`method` text PRIMARY KEY NOT NULL,
	`extra_payment` integer NOT NULL,
	`currency` text NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `manual_rates` (
	`currency` text NOT NULL,
	`quote_currency` text NOT NULL,
	`rate` real NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`currency`, `quote_currency`)
);
--> statement-breakpoint
CREATE TABLE `recurring_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`note` text NOT NULL,
	`type` text NOT NULL,
	`account_id` text NOT NULL,
	`amount` integer NOT NULL,
	`category_id` text,
	`to_account_id` text,
	`to_amount` integer,
	`interval_unit` text NOT NULL,
	`interval_count` integer NOT NULL,
	`monthly_day` integer NOT NULL,
	`next_date` text NOT NULL,
	`end_date` text,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`to_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`target_id` text PRIMARY KEY NOT NULL,
	`target_type` text NOT NULL,
	`enabled` integer NOT NULL,
	`offset_days` text NOT NULL,
	`repeat_every_days` integer,
	`channels` text NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rewards` (
	`id` text PRIMARY KEY NOT NULL,
	`program` text NOT NULL,
	`points` integer NOT NULL,
	`expiry_date` text,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subscription_charges` (
	`subscription_id` text NOT NULL,
	`nominal_date` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`billed_to_card_id` text,
	`is_demo` integer NOT NULL,
	PRIMARY KEY(`subscription_id`, `nominal_date`),
	FOREIGN KEY (`subscription_id`) REFERENCES `subscriptions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`billed_to_card_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`billed_to_card_id` text,
	`cycle` text NOT NULL,
	`start_date` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`has_trial` integer NOT NULL,
	`is_paused` integer NOT NULL,
	`shifts_to_business_day` integer NOT NULL,
	`created_at` integer NOT NULL,
	`is_demo` integer NOT NULL,
	FOREIGN KEY (`billed_to_card_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
