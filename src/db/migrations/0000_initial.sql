CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`email` text NOT NULL,
	`short_name` text NOT NULL,
	`color_index` integer NOT NULL,
	`protocol` text NOT NULL,
	`incoming_host` text NOT NULL,
	`incoming_port` integer NOT NULL,
	`incoming_security` text NOT NULL,
	`outgoing_host` text NOT NULL,
	`outgoing_port` integer NOT NULL,
	`outgoing_security` text NOT NULL,
	`username` text NOT NULL,
	`auth_type` text NOT NULL,
	`credential_ref` text NOT NULL,
	`provider_id` text,
	`capabilities` text NOT NULL,
	`priority_enabled` integer DEFAULT false NOT NULL,
	`include_in_unified_inbox` integer DEFAULT true NOT NULL,
	`delete_from_server` integer DEFAULT false NOT NULL,
	`archive_mailbox_id` text,
	`signature` text DEFAULT '' NOT NULL,
	`last_sync_at` integer,
	`sync_state` text DEFAULT 'IDLE' NOT NULL,
	`last_error` text,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `aliases` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`is_default` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `aliases_account` ON `aliases` (`account_id`);--> statement-breakpoint
CREATE TABLE `brand_logos` (
	`domain` text PRIMARY KEY NOT NULL,
	`path` text,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chosen_photos` (
	`email` text PRIMARY KEY NOT NULL,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contact_sources` (
	`account_id` text NOT NULL,
	`message_key` text NOT NULL,
	PRIMARY KEY(`account_id`, `message_key`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`email` text NOT NULL,
	`account_id` text NOT NULL,
	`name` text,
	`send_count` integer NOT NULL,
	`receive_count` integer NOT NULL,
	`last_used_at` integer NOT NULL,
	PRIMARY KEY(`email`, `account_id`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`mode` text NOT NULL,
	`sender` text NOT NULL,
	`to` text NOT NULL,
	`cc` text NOT NULL,
	`bcc` text NOT NULL,
	`subject` text NOT NULL,
	`body` text NOT NULL,
	`signature` text NOT NULL,
	`attachments` text NOT NULL,
	`reply_to_message_id` text,
	`in_reply_to` text,
	`references` text NOT NULL,
	`updated_at` integer NOT NULL,
	`save_state` text NOT NULL,
	`server_message_id` text,
	`state` text NOT NULL,
	`submission` text,
	`next_attempt_at` integer DEFAULT 0 NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`unconfirmed_since` integer,
	`error` text,
	`result` text,
	`quote` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`reply_to_message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`server_message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `drafts_state` ON `drafts` (`state`);--> statement-breakpoint
CREATE TABLE `mailboxes` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`path` text NOT NULL,
	`display_name` text NOT NULL,
	`parent_path` text,
	`role` text NOT NULL,
	`is_selectable` integer DEFAULT true NOT NULL,
	`is_local` integer DEFAULT false NOT NULL,
	`uid_validity` integer,
	`cursor` text,
	`synced_since` integer,
	`unloaded_unread_count` integer DEFAULT 0 NOT NULL,
	`search_progress` text,
	`last_marked_uids` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `mailboxes_account_path` ON `mailboxes` (`account_id`,`path`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`part_id` text NOT NULL,
	`filename` text NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`is_inline` integer NOT NULL,
	`local_path` text,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_message` ON `attachments` (`message_id`);--> statement-breakpoint
CREATE TABLE `message_bodies` (
	`message_id` text PRIMARY KEY NOT NULL,
	`body_html` text,
	`body_text` text,
	`has_remote_content` integer NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `message_locations` (
	`id` integer PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	`mailbox_id` text NOT NULL,
	`uid` text,
	`seen` integer NOT NULL,
	`flagged` integer NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`mailbox_id`) REFERENCES `mailboxes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `message_locations_uid` ON `message_locations` (`mailbox_id`,`uid`);--> statement-breakpoint
CREATE INDEX `message_locations_message` ON `message_locations` (`message_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`thread_id` text NOT NULL,
	`identity_key` text NOT NULL,
	`stable_id` text,
	`message_id_header` text,
	`in_reply_to` text,
	`references` text NOT NULL,
	`sender_name` text,
	`sender_email` text NOT NULL,
	`to` text NOT NULL,
	`cc` text NOT NULL,
	`bcc` text NOT NULL,
	`reply_to` text NOT NULL,
	`delivered_to` text NOT NULL,
	`list_id` text,
	`subject` text NOT NULL,
	`normalized_subject` text NOT NULL,
	`date` integer NOT NULL,
	`header_date` integer,
	`received_at` integer NOT NULL,
	`snippet` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`body_ref` text,
	`dmarc` text NOT NULL,
	`bimi_selector` text,
	`has_attachment` integer NOT NULL,
	`seen` integer NOT NULL,
	`flagged` integer NOT NULL,
	`mailbox_ids` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_identity` ON `messages` (`account_id`,`identity_key`);--> statement-breakpoint
CREATE INDEX `messages_thread` ON `messages` (`thread_id`);--> statement-breakpoint
CREATE INDEX `messages_subject` ON `messages` (`account_id`,`normalized_subject`,`date`);--> statement-breakpoint
CREATE INDEX `messages_sender` ON `messages` (`sender_email`,`date`);--> statement-breakpoint
CREATE TABLE `pop_uidls` (
	`account_id` text NOT NULL,
	`uidl` text NOT NULL,
	`is_on_server` integer NOT NULL,
	PRIMARY KEY(`account_id`, `uidl`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pending_action_messages` (
	`action_id` integer NOT NULL,
	`message_id` text NOT NULL,
	PRIMARY KEY(`action_id`, `message_id`),
	FOREIGN KEY (`action_id`) REFERENCES `pending_actions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pending_action_messages_message` ON `pending_action_messages` (`message_id`);--> statement-breakpoint
CREATE TABLE `pending_actions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` text NOT NULL,
	`payload` text NOT NULL,
	`is_dispatched` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pending_actions_account` ON `pending_actions` (`account_id`);--> statement-breakpoint
CREATE TABLE `attachment_files` (
	`attachment_id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`directory` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`last_used_at` integer NOT NULL,
	`is_evictable` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `remote_image_senders` (
	`account_id` text NOT NULL,
	`email` text NOT NULL,
	PRIMARY KEY(`account_id`, `email`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recent_searches` (
	`id` integer PRIMARY KEY NOT NULL,
	`query` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_documents` (
	`id` integer PRIMARY KEY NOT NULL,
	`message_id` text NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_documents_messageId_unique` ON `search_documents` (`message_id`);--> statement-breakpoint
CREATE TABLE `search_queue` (
	`message_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`fetch_interval_min` integer NOT NULL,
	`show_avatars` integer NOT NULL,
	`show_company_logos` integer NOT NULL,
	`merge_duplicates` integer NOT NULL,
	`theme` text NOT NULL,
	`last_view` text NOT NULL,
	`is_contacts_card_dismissed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `thread_list_entries` (
	`thread_id` text NOT NULL,
	`list_key` text NOT NULL,
	`account_id` text NOT NULL,
	`sort_date` integer NOT NULL,
	`is_unread` integer NOT NULL,
	`duplicate_key` text,
	`summary` text NOT NULL,
	PRIMARY KEY(`thread_id`, `list_key`),
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `thread_list_entries_order` ON `thread_list_entries` (`account_id`,`list_key`,`sort_date`,`thread_id`);--> statement-breakpoint
CREATE INDEX `thread_list_entries_unread` ON `thread_list_entries` (`account_id`,`list_key`,`sort_date`) WHERE is_unread = 1;--> statement-breakpoint
CREATE INDEX `thread_list_entries_duplicate` ON `thread_list_entries` (`duplicate_key`,`list_key`,`account_id`) WHERE duplicate_key is not null;--> statement-breakpoint
CREATE TABLE `thread_references` (
	`account_id` text NOT NULL,
	`message_id_header` text NOT NULL,
	`thread_id` text NOT NULL,
	PRIMARY KEY(`account_id`, `message_id_header`),
	FOREIGN KEY (`thread_id`) REFERENCES `threads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `thread_references_thread` ON `thread_references` (`thread_id`);--> statement-breakpoint
CREATE TABLE `threads` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`merged_into_id` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `threads_account` ON `threads` (`account_id`);--> statement-breakpoint
CREATE INDEX `threads_merged_into` ON `threads` (`merged_into_id`) WHERE merged_into_id is not null;--> statement-breakpoint
CREATE TABLE `unread_totals` (
	`list_key` text NOT NULL,
	`account_ids` text NOT NULL,
	`row_count` integer NOT NULL,
	PRIMARY KEY(`list_key`, `account_ids`)
);
