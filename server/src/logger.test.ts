import { expect } from 'vitest';

import { test } from '../../test/server/fixtures';
import { foodUsage } from './db/schema';

const INSTALL_ID = '3f2b8c1e-5d4a-4b6f-9a7e-1c2d3e4f5a6b';

test('a failed query is logged without its parameters or row values', async ({ database, logger, logLines }) => {
  const row = { installId: INSTALL_ID, barcode: '4901234567894', daysUsed: 1 };
  const insertDuplicates = database.insert(foodUsage).values([row, row]);

  await insertDuplicates.catch((error: unknown) => logger.error({ err: error }, 'Insert failed'));

  expect(logLines.join()).toContain('food_usage_install_id_barcode_pk');
  expect(logLines.join()).not.toContain(INSTALL_ID);
});
