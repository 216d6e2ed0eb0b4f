CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_title` text NOT NULL,
	`author` text,
	`language` text NOT NULL,
	`cover_page_id` text,
	`page_count` integer DEFAULT 0 NOT NULL,
	`source` text NOT NULL,
	`dismissed_warning_keys` text DEFAULT '[]' NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `export_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text,
	`kind` text NOT NULL,
	`source_path` text,
	`options` text NOT NULL,
	`state` text NOT NULL,
	`output_path` text,
	`error` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `import_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`order` integer NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`source_path` text NOT NULL,
	`splits_spreads` integer NOT NULL,
	`total_page_count` integer NOT NULL,
	`imported_page_count` integer DEFAULT 0 NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`state` text NOT NULL,
	`error` text,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `listen_positions` (
	`book_id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`char_offset` integer NOT NULL,
	`sentence_text` text DEFAULT '' NOT NULL,
	`is_finished` integer DEFAULT false NOT NULL,
	`rate` real NOT NULL,
	`voice_id` text,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`index` integer NOT NULL,
	`side` text NOT NULL,
	`state` text NOT NULL,
	`next_step` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`queue_order` integer NOT NULL,
	`error_message` text,
	`raw_image_path` text NOT NULL,
	`raw_image_kind` text NOT NULL,
	`processed_image_path` text,
	`thumbnail_path` text,
	`color_thumbnail_path` text,
	`corners` text NOT NULL,
	`edges` text,
	`is_flat` integer DEFAULT false NOT NULL,
	`margin_crop` text NOT NULL,
	`is_margin_crop_manual` integer DEFAULT false NOT NULL,
	`width` integer DEFAULT 0 NOT NULL,
	`height` integer DEFAULT 0 NOT NULL,
	`ocr_confidence` real,
	`search_text` text DEFAULT '' NOT NULL,
	`ocr_text` text,
	`corrected_text` text,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pages_by_book` ON `pages` (`book_id`,`index`);--> statement-breakpoint
CREATE INDEX `pages_by_state` ON `pages` (`state`,`queue_order`);--> statement-breakpoint
CREATE INDEX `pages_by_book_state` ON `pages` (`book_id`,`state`);--> statement-breakpoint
CREATE INDEX `pages_by_raw_image` ON `pages` (`raw_image_path`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`ocr_language` text NOT NULL,
	`tts_voice_id` text,
	`tts_rate` real DEFAULT 1 NOT NULL,
	`enhance` integer DEFAULT true NOT NULL,
	`auto_capture` integer DEFAULT true NOT NULL,
	`library_sort` text DEFAULT 'updated' NOT NULL,
	`reader_font_size` integer DEFAULT 18 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `text_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`page_id` text NOT NULL,
	`order` integer NOT NULL,
	`text` text NOT NULL,
	`box_x` real NOT NULL,
	`box_y` real NOT NULL,
	`box_w` real NOT NULL,
	`box_h` real NOT NULL,
	`words` text NOT NULL,
	`starts_paragraph` integer NOT NULL,
	FOREIGN KEY (`page_id`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `text_blocks_by_page` ON `text_blocks` (`page_id`,`order`);