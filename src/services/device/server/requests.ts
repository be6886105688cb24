import { apiErrorSchema } from '@duemap/contracts';
import { FirebaseError } from 'firebase/app';
import { ZodError } from 'zod';
import { ServerError, type ServerErrorKind } from '@/services/server';

const TIMEOUT_MS = 10_000;
const NOT_MODIFIED_STATUS = 304;

/** By the error code of a function, Firebase Auth or Firestore. Any other code is `refused`. */
const ERROR_KINDS: Record<string, ServerErrorKind> = {
  wrongCode: 'wrongCode',
  expiredCode: 'expiredCode',
  limit: 'limit',
  rateLimited: 'rateLimited',
  unauthenticated: 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-token-expired': 'unauthenticated',
  // Firestore Lite reports a failed fetch as `unknown`.
  unknown: 'unreachable',
};

function getErrorKind(error: unknown): ServerErrorKind {
  if (error instanceof FirebaseError) return ERROR_KINDS[error.code] ?? 'refused';
  return error instanceof ZodError ? 'malformed' : 'unreachable';
}

/** Applies the timeout to `request`, and turns every failure into a `ServerError`. */
export async function runRequest<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // The Firebase SDK takes no abort signal, so the timeout must also win a race.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ServerError('timeout'));
      controller.abort();
    }, TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(controller.signal), timeout]);
  } catch (cause) {
    throw cause instanceof ServerError ? cause : new ServerError(getErrorKind(cause), { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Resolves to the response's JSON, or to `null` for status 304. */
export async function fetchJson(url: string, init: RequestInit): Promise<unknown> {
  const response = await fetch(url, init);
  if (response.status === NOT_MODIFIED_STATUS) return null;
  const body = parseJson(await response.text());
  if (!response.ok) {
    const code = apiErrorSchema.safeParse(body).data?.error ?? '';
    throw new ServerError(ERROR_KINDS[code] ?? 'refused');
  }
  if (!body) throw new ServerError('malformed');
  return body;
}
