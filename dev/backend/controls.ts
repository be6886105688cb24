import { getControlsUrl, LOOPBACK_HOST } from './addresses';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** By lowercase name. */
  headers: Record<string, string>;
}

export interface ServerPush {
  token: string;
  title: string;
  text: string;
  url: string;
}

/** What the dev panel and the tests can do to a running backend. It needs only `fetch`. */
interface BackendControls {
  /** Publishes the content of a feed file, as `npm run feed:publish` does. */
  publishFeed(file: object): Promise<void>;
  /** Publishes a new price, in major units, for a product of the feed. */
  publishPrice(productId: string, price: number): Promise<void>;
  /** Resolves when `sendReminderEmails` and `checkPriceDrops` have finished. */
  runScheduledFunctions(): Promise<void>;
  /** Oldest first, like `listPushes`. */
  listMail(): Promise<ReceivedMail[]>;
  listPushes(): Promise<ServerPush[]>;
  /** Returns the code in the latest sign-in mail to `email`. */
  findSignInCode(email: string): Promise<string | undefined>;
}

export async function callControl<Result = void>(
  host: string,
  path: string,
  body?: object,
): Promise<Result> {
  const init = body && { method: 'POST', body: JSON.stringify(body) };
  const response = await fetch(getControlsUrl(host) + path, init);
  if (!response.ok) throw new Error(`Control ${path} failed: ${await response.text()}`);
  return (await response.json()) as Result;
}

export function createBackendControls(host = LOOPBACK_HOST): BackendControls {
  const listMail = (): Promise<ReceivedMail[]> => callControl(host, '/mail');
  return {
    publishFeed: (file) => callControl(host, '/feed', file),
    publishPrice: (productId, price) => callControl(host, '/price', { productId, price }),
    runScheduledFunctions: () => callControl(host, '/jobs', {}),
    listMail,
    listPushes: () => callControl(host, '/pushes'),
    findSignInCode: async (email) =>
      (await listMail())
        .filter(({ to }) => to === email)
        .flatMap(({ text }) => /^\d{6}$/m.exec(text)?.[0] ?? [])
        .at(-1),
  };
}
