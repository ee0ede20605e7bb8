-- Serves the substring search on names and account numbers. Drizzle cannot declare the extension.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE INDEX users_search_index ON users USING gin (name gin_trgm_ops, account_no gin_trgm_ops);
