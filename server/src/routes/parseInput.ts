import type { z } from 'zod';

import { createFieldError } from '../httpError';

/** Validates a request's parameters or body. Throws a 400 error that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  if (!issue || issue.path.length === 0) {
    throw createFieldError('body', 'Expected a JSON object with Content-Type: application/json');
  }
  throw createFieldError(issue.path.join('.'), issue.message);
}
