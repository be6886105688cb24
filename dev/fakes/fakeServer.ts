import {
  countReminderTargets,
  FREE_ENTITLEMENT,
  getActiveEntitlement,
  MAX_PRICE_ALERTS,
  reminderUploadSchema,
  TIER_LIMITS,
  type AlertDelivery,
  type Entitlement,
  type FeedOffer,
  type FeedProduct,
  type IsoDate,
  type OfferFeed,
  type PriceAlert,
  type ProductFeed,
  type PushRegistration,
  type RateFeed,
  type Region,
  type ReminderUpload,
  type ReminderUploadResult,
  type SignInAttempt,
  type SignInCodeRequest,
} from '@duemap/contracts';
import {
  ServerError,
  type ServerClient,
  type ServerErrorKind,
  type Session,
} from '@/services/server';
import type { Clock } from '@/services/system';
import { parseSandboxReceipt } from './sandboxReceipt';

export interface FakeFeed extends Pick<RateFeed, 'base' | 'rates'> {
  asOfDate: IsoDate;
  products: FeedProduct[];
  offers: FeedOffer[];
}

/** The server of one user, in memory. Tests set and read its public fields. */
export class FakeServerClient implements ServerClient {
  /** While set, every call that needs the network fails with this kind. */
  failure: ServerErrorKind | null = null;
  session: Session | null = null;
  lastSignInCode: SignInAttempt | null = null;
  entitlement = FREE_ENTITLEMENT;
  reminderUpload: ReminderUpload | null = null;
  isUnsubscribed = false;
  priceAlerts: readonly PriceAlert[] = [];
  pushRegistration: PushRegistration | null = null;
  alertDeliveries: AlertDelivery[] = [];
  private feed: FakeFeed;
  private feedVersion = 0;

  constructor(private readonly clock: Clock = { now: () => new Date() }) {
    const asOfDate = clock.now().toISOString().slice(0, 10);
    this.feed = { asOfDate, products: [], offers: [], base: 'USD', rates: {} };
  }

  /** Replaces the given parts of the feed, which starts empty. */
  setFeed(changes: Partial<FakeFeed>): void {
    this.feed = { ...this.feed, ...changes };
    this.feedVersion += 1;
  }

  async getProducts(cachedVersion?: string): Promise<ProductFeed | null> {
    return this.serveFeed('products', { products: this.feed.products }, cachedVersion);
  }

  async getOffers(region: Region, cachedVersion?: string): Promise<OfferFeed | null> {
    const offers = this.feed.offers.filter((offer) => offer.region === region);
    return this.serveFeed(region, { offers }, cachedVersion);
  }

  async getRates(cachedVersion?: string): Promise<RateFeed | null> {
    return this.serveFeed('rates', { base: this.feed.base, rates: this.feed.rates }, cachedVersion);
  }

  async getSession(): Promise<Session | null> {
    return this.session;
  }

  async ensureSession(): Promise<Session> {
    if (!this.session) this.throwIfFailing();
    this.session ??= { userId: 'anonymous-user', email: null };
    return this.session;
  }

  async requestSignInCode({ email }: SignInCodeRequest): Promise<void> {
    this.throwIfFailing();
    this.lastSignInCode = { email, code: String(100_000 + Math.floor(Math.random() * 900_000)) };
  }

  async verifySignInCode({ email, code }: SignInAttempt): Promise<Session> {
    this.throwIfFailing();
    if (this.lastSignInCode?.email !== email) throw new ServerError('expiredCode');
    if (this.lastSignInCode.code !== code) throw new ServerError('wrongCode');
    this.lastSignInCode = null;
    this.isUnsubscribed = false;
    this.session = { userId: `user-${email}`, email };
    return this.session;
  }

  async signOut(): Promise<void> {
    this.session = null;
  }

  async deleteAccount(): Promise<void> {
    if (!this.session) return;
    this.throwIfFailing();
    this.session = null;
    this.entitlement = FREE_ENTITLEMENT;
    this.reminderUpload = null;
    this.priceAlerts = [];
    this.pushRegistration = null;
    this.alertDeliveries = [];
  }

  async getEntitlement(): Promise<Entitlement> {
    if (!this.session) return FREE_ENTITLEMENT;
    this.throwIfFailing();
    return getActiveEntitlement(this.entitlement, this.clock.now().getTime());
  }

  async submitReceipt(receipt: string): Promise<Entitlement> {
    this.requireSession();
    const purchase = parseSandboxReceipt(receipt, this.clock.now().getTime());
    if (!purchase) throw new ServerError('refused');
    this.entitlement = { tier: purchase.tier, term: purchase.term, expiresAt: purchase.expiresAt };
    return this.entitlement;
  }

  async replaceReminderRows(upload: ReminderUpload): Promise<ReminderUploadResult> {
    const { email } = this.requireSession();
    if (!email || !reminderUploadSchema.safeParse(upload).success) throw new ServerError('refused');
    const { tier } = await this.getEntitlement();
    if (countReminderTargets(upload.rows) > TIER_LIMITS[tier].reminders) {
      throw new ServerError('limit');
    }
    this.reminderUpload = upload;
    return { isUnsubscribed: this.isUnsubscribed };
  }

  async replacePriceAlerts(alerts: readonly PriceAlert[]): Promise<void> {
    this.requireSession();
    if (alerts.length > MAX_PRICE_ALERTS) throw new ServerError('limit');
    this.priceAlerts = alerts;
  }

  async replacePushRegistration(registration: PushRegistration | null): Promise<void> {
    this.requireSession();
    this.pushRegistration = registration;
  }

  async listAlertDeliveries(): Promise<AlertDelivery[]> {
    this.requireSession();
    return this.alertDeliveries;
  }

  private serveFeed<Content>(
    name: string,
    content: Content,
    cachedVersion?: string,
  ): (Content & { version: string; asOfDate: IsoDate }) | null {
    this.throwIfFailing();
    const version = `${name}-${this.feedVersion}`;
    return version === cachedVersion ? null : { ...content, version, asOfDate: this.feed.asOfDate };
  }

  private requireSession(): Session {
    this.throwIfFailing();
    if (!this.session) throw new ServerError('unauthenticated');
    return this.session;
  }

  private throwIfFailing(): void {
    if (this.failure) throw new ServerError(this.failure);
  }
}
