import { createHmac, timingSafeEqual } from 'node:crypto';

/** The first of `values` names the purpose, so that a signature is valid for no other. */
export function createSignature(signingKey: string, values: readonly string[]): string {
  return createHmac('sha256', signingKey).update(JSON.stringify(values)).digest('base64url');
}

export function isSameSignature(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
