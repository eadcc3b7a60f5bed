CREATE TABLE "food_usage" (
	"install_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"days_used" integer NOT NULL,
	"submitted_on" date DEFAULT now() NOT NULL,
	CONSTRAINT "food_usage_install_id_barcode_pk" PRIMARY KEY("install_id","barcode")
);
--> statement-breakpoint
CREATE TABLE "product_misses" (
	"barcode" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"image_url" text,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requested_at" timestamp with time zone DEFAULT now() NOT NULL,
	"is_throttled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX "food_usage_barcode_index" ON "food_usage" USING btree ("barcode");--> statement-breakpoint
CREATE INDEX "food_usage_submitted_on_index" ON "food_usage" USING btree ("submitted_on");