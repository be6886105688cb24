import { LANGUAGES, type Language } from '@duemap/contracts';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { Response } from '../http/endpoint';
import { renderUnsubscribePage } from '../mail/unsubscribePage';
import type { ServerServices } from '../services';
import { createSignature, isSameSignature } from '../signatures';
import { setUnsubscribed } from './reminderSchedule';

const linkSchema = z.object({
  user: z.string().catch(''),
  signature: z.string().catch(''),
  language: z.enum(LANGUAGES).catch('en'),
});

function signUserId({ signingKey }: ServerServices, userId: string): string {
  return createSignature(signingKey, ['unsubscribe', userId]);
}

export function createUnsubscribeUrl(
  services: ServerServices,
  userId: string,
  language: Language,
): string {
  const signature = signUserId(services, userId);
  const query = new URLSearchParams({ user: userId, language, signature });
  return `${services.functionsUrl}/unsubscribe?${query}`;
}

/** GET only asks, since mail scanners open links. POST unsubscribes, as one-click clients expect. */
export async function handleUnsubscribe(
  services: ServerServices,
  request: Request,
  response: Response,
): Promise<void> {
  const { user, signature, language } = linkSchema.parse(request.query);
  if (!isSameSignature(signature, signUserId(services, user))) {
    response.status(403).send(renderUnsubscribePage('invalid', language));
  } else if (request.method === 'GET') {
    response.send(renderUnsubscribePage('confirm', language));
  } else {
    await setUnsubscribed(services.firestore, user, true);
    response.send(renderUnsubscribePage('done', language));
  }
}
