-- By default PostgreSQL lists each date that it has sampled, and expects one row for any later date, such as today.
-- With the smallest statistics target, it expects an average day's rows instead.
ALTER TABLE dorm_checks ALTER COLUMN date SET STATISTICS 1;
--> statement-breakpoint
ALTER TABLE health_check_ins ALTER COLUMN date SET STATISTICS 1;
