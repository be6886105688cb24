import type {
  AlertDelivery,
  Entitlement,
  OfferFeed,
  PriceAlert,
  ProductFeed,
  PushRegistration,
  RateFeed,
  Region,
  ReminderUpload,
  ReminderUploadResult,
  SignInAttempt,
  SignInCodeRequest,
} from '@duemap/contracts';

export type ServerErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'refused'
  | 'malformed'
  | 'rateLimited'
  | 'wrongCode'
  /** Also a code that was used, never requested, or tried five times. */
  | 'expiredCode'
  | 'limit'
  /** The call needs a session, and there is none or it has ended. */
  | 'unauthenticated';

/** The only error with which a `ServerClient` call rejects. */
export class ServerError extends Error {
  constructor(
    readonly kind: ServerErrorKind,
    options?: ErrorOptions,
  ) {
    super(`Server call failed: ${kind}`, options);
    this.name = 'ServerError';
  }
}

export interface Session {
  userId: string;
  /** The verified address, or `null` in an anonymous session. */
  email: string | null;
}

/** Needs no session. Each call resolves to `null` when `cachedVersion` is still current. */
export interface FeedClient {
  /** Fetches and joins every page. */
  getProducts(cachedVersion?: string): Promise<ProductFeed | null>;
  getOffers(region: Region, cachedVersion?: string): Promise<OfferFeed | null>;
  getRates(cachedVersion?: string): Promise<RateFeed | null>;
}

export interface AccountClient {
  /** Reads the stored session, offline too. */
  getSession(): Promise<Session | null>;
  /** Returns the current session, or starts an anonymous one. */
  ensureSession(): Promise<Session>;
  requestSignInCode(request: SignInCodeRequest): Promise<void>;
  /** Signs in. An anonymous session's alerts, push token and entitlement carry over. */
  verifySignInCode(attempt: SignInAttempt): Promise<Session>;
  /** Ends the session on this device, offline too. Server rows stay. */
  signOut(): Promise<void>;
  /** Deletes the account and all of its server rows, then signs out. No-op without a session. */
  deleteAccount(): Promise<void>;
  /** Resolves to the free entitlement without a session, and after expiry. */
  getEntitlement(): Promise<Entitlement>;
  /** Moves the receipt's entitlement to the current session. */
  submitReceipt(receipt: string): Promise<Entitlement>;
  /** Needs a session with an email address. Rows that were already mailed are not mailed again. */
  replaceReminderRows(upload: ReminderUpload): Promise<ReminderUploadResult>;
}

/** Every call needs a session. */
export interface PriceAlertClient {
  /** An alert whose `targetPrice` is unchanged keeps its state on the server. */
  replacePriceAlerts(alerts: readonly PriceAlert[]): Promise<void>;
  /** `null` removes the push token. */
  replacePushRegistration(registration: PushRegistration | null): Promise<void>;
  listAlertDeliveries(): Promise<AlertDelivery[]>;
}

/** A request that takes longer than 10 s fails as `timeout`. */
export type ServerClient = FeedClient & AccountClient & PriceAlertClient;
