CREATE MATERIALIZED VIEW "food_ranking" AS
SELECT
	"barcode",
	-- The driver returns bigint and numeric values as strings, so both aggregates are cast.
	count(*)::integer AS "users",
	round(avg("days_used"), 1)::double precision AS "avg_days"
FROM "food_usage"
GROUP BY "barcode";
--> statement-breakpoint
-- REFRESH MATERIALIZED VIEW CONCURRENTLY requires a unique index.
CREATE UNIQUE INDEX "food_ranking_barcode_index" ON "food_ranking" ("barcode");
--> statement-breakpoint
CREATE INDEX "food_ranking_order_index" ON "food_ranking" ("users" DESC, "barcode");
