import { moveEntitlement, readEntitlement, submitReceipt } from '../src/account/entitlements';
import { DAY_MS } from '../src/dates';
import { clearCollections, createCaller, createTestServices } from './support/admin';

let services;
let caller;

const buy = (buyer, receipt) => submitReceipt(services, buyer, { receipt });
const readTier = async ({ session }) => (await readEntitlement(services, session.userId)).tier;

beforeEach(async () => {
  await clearCollections('entitlements');
  services = createTestServices();
  caller = createCaller();
});

it('refuses a receipt that the store does not recognize', async () => {
  await expect(buy(caller, 'max')).rejects.toMatchObject({ code: 'invalidReceipt' });
});

it('takes the tier from the receipt and not from the request', async () => {
  await submitReceipt(services, caller, { receipt: 'sandbox:pro:monthly:1', tier: 'max' });

  expect(await readTier(caller)).toBe('pro');
});

it('leaves a receipt with one account when two submit it at once', async () => {
  const callers = [caller, createCaller()];

  await Promise.all(callers.map((buyer) => buy(buyer, 'sandbox:pro:monthly:1')));

  expect((await Promise.all(callers.map(readTier))).sort()).toEqual(['free', 'pro']);
});

it('keeps an active purchase when an expired receipt is submitted', async () => {
  await buy(caller, 'sandbox:pro:annual:1');
  services.now += 31 * DAY_MS;

  expect(await buy(caller, 'sandbox:max:monthly:2')).toMatchObject({ tier: 'pro' });
});

it.each([
  ['max', 'pro'],
  ['pro', 'max'],
])('keeps the better tier when %s carries over to %s', async (sourceTier, targetTier) => {
  const source = createCaller({ verifiedEmail: null });
  await buy(source, `sandbox:${sourceTier}:monthly:1`);
  await buy(caller, `sandbox:${targetTier}:monthly:2`);

  await moveEntitlement(services, source.session.userId, caller.session.userId);

  expect(await readTier(caller)).toBe('max');
});
