import { API_ERROR_STATUSES } from '@duemap/contracts';
import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import { ApiError } from './apiError';

export type Response = Parameters<HttpsFunction>[1];

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logger.error('Request failed', error);
  return new ApiError('unavailable', 'The request failed; try again later');
}

/** Refuses other `methods`, and answers every failure with `{ error, message }`. */
export function createEndpoint(
  { methods, ...options }: HttpsOptions & { methods: readonly ('GET' | 'POST')[] },
  handleRequest: (request: Request, response: Response) => Promise<void>,
): HttpsFunction {
  return onRequest(options, async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      if (!methods.some((method) => method === request.method)) {
        response.set('Allow', methods.join(', '));
        throw new ApiError('methodNotAllowed', `Expected ${methods.join(' or ')}`);
      }
      await handleRequest(request, response);
    } catch (error) {
      const { code, message } = toApiError(error);
      response.status(API_ERROR_STATUSES[code]).json({ error: code, message });
    }
  });
}
