import { boolean, date, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const products = pgTable('products', {
  barcode: text('barcode').primaryKey(),
  name: text('name').notNull(),
  imageUrl: text('image_url'),
  updatedAt: timestamp('updated_at', { withTimezone: true }).notNull().defaultNow(),
});

/** Barcodes that the product source reported as unknown. */
export const productMisses = pgTable('product_misses', {
  barcode: text('barcode').primaryKey(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

/** Recent requests to the product source. All server processes share its rate limit through this table. */
export const sourceRequests = pgTable('source_requests', {
  id: uuid('id').primaryKey().defaultRandom(),
  requestedAt: timestamp('requested_at', { withTimezone: true }).notNull().defaultNow(),
  isThrottled: boolean('is_throttled').notNull().default(false),
});

export const foodUsage = pgTable(
  'food_usage',
  {
    installId: uuid('install_id').notNull(),
    barcode: text('barcode').notNull(),
    daysUsed: integer('days_used').notNull(),
    // A date without a time, so that a row cannot be matched to a line in a reverse proxy's access log.
    submittedOn: date('submitted_on').notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.installId, table.barcode] }),
    index('food_usage_barcode_index').on(table.barcode),
    index('food_usage_submitted_on_index').on(table.submittedOn),
  ],
);
