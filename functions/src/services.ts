import type { BillingTerm, PaidTier, PushRegistration } from '@duemap/contracts';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}

export interface PushMessage {
  title: string;
  text: string;
  /** The `duemap://` link that a tap opens. */
  url: string;
}

export interface PushSender {
  /** Rejects on a failure that a later attempt may not have. */
  send(token: string, message: PushMessage): Promise<'sent' | 'deadToken'>;
}

interface VerifiedPurchase {
  /** Identifies the subscription across renewals and plan changes. */
  purchaseId: string;
  tier: PaidTier;
  term: BillingTerm;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export interface ReceiptVerifier {
  /** Resolves to `null` for a receipt that the store does not recognize. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** Everything outside the functions' own code. Only an entry point chooses the implementations. */
export interface ServerServices {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  pushSenders: Record<PushRegistration['platform'], PushSender>;
  receiptVerifier: ReceiptVerifier;
  /** The HMAC key of sign-in codes, rate limit keys and unsubscribe links. */
  signingKey: string;
  /** The public URL to which a function's name is appended, with no trailing slash. */
  functionsUrl: string;
  /** Returns epoch milliseconds. */
  getNow(): number;
}
