import type { ApiErrorCode } from '@duemap/contracts';
import { z } from 'zod';

/** An expected refusal. The caller receives its `code` and `message`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const firstIssues = result.error.issues.slice(0, 3);
  throw new ApiError('invalidRequest', z.prettifyError({ issues: firstIssues }));
}
