import { requestSignInCode, verifySignInCode } from '../src/account/signIn';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/dates';
import {
  auth,
  createCaller,
  createEmailAddress,
  createTestServices,
  firestore,
} from './support/admin';

let services;
let caller;
let email;

async function requestCode(address = email, requester = caller) {
  await requestSignInCode(services, requester, { email: address, language: 'en' });
  return /\d{6}/.exec(services.sentMail.at(-1).text)[0];
}

function getOutcome(promise) {
  return promise.then(
    () => 'accepted',
    (error) => error.code,
  );
}

function attemptCode(code) {
  return getOutcome(verifySignInCode(services, caller, { email, code }));
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

beforeEach(() => {
  services = createTestServices({ now: Math.floor(Date.now() / DAY_MS) * DAY_MS });
  caller = { ...createCaller(), session: null };
  email = createEmailAddress();
});

describe('a sign-in code', () => {
  it('creates an account with a verified address', async () => {
    await attemptCode(await requestCode());

    expect((await auth.getUserByEmail(email)).emailVerified).toBe(true);
  });

  it('ignores the case of the address and the spaces around it', async () => {
    expect(await attemptCode(await requestCode(` ${email.toUpperCase()} `))).toBe('accepted');
  });

  it('works once', async () => {
    const code = await requestCode();
    await attemptCode(code);

    expect(await attemptCode(code)).toBe('expiredCode');
  });

  it('works only for its own address', async () => {
    expect(await attemptCode(await requestCode(createEmailAddress()))).toBe('expiredCode');
  });

  it.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'expiredCode'],
  ])('after %i ms is answered with %s', async (elapsedMs, expected) => {
    const code = await requestCode();
    services.now += elapsedMs;

    expect(await attemptCode(code)).toBe(expected);
  });

  it.each([
    [4, 'accepted'],
    [5, 'expiredCode'],
  ])('after %i wrong attempts is answered with %s', async (wrongCount, expected) => {
    const code = await requestCode();
    for (let count = 0; count < wrongCount; count += 1) await attemptCode(getWrongCode(code));

    expect(await attemptCode(code)).toBe(expected);
  });

  it('is compared five times at most under concurrent attempts', async () => {
    const wrongCode = getWrongCode(await requestCode());
    for (let count = 0; count < 3; count += 1) await attemptCode(wrongCode);

    const outcomes = await Promise.all([1, 2, 3, 4].map(() => attemptCode(wrongCode)));

    expect(outcomes.sort()).toEqual(['expiredCode', 'expiredCode', 'wrongCode', 'wrongCode']);
  });

  it('is accepted once under concurrent attempts', async () => {
    const code = await requestCode();

    const outcomes = await Promise.all([attemptCode(code), attemptCode(code)]);

    expect(outcomes.sort()).toEqual(['accepted', 'expiredCode']);
  });

  it('is stored with neither its digits nor its address', async () => {
    const code = await requestCode();

    const { docs } = await firestore.collection('signInCodes').get();

    const stored = JSON.stringify(docs.map((document) => [document.id, document.get('codeHash')]));
    expect(stored).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it('does not open an account on which someone else entered the address unverified', async () => {
    const { uid } = await auth.createUser({ email });

    await attemptCode(await requestCode());

    expect((await auth.getUserByEmail(email)).uid).not.toBe(uid);
  });
});

describe('rate limits', () => {
  async function requestCodes(count) {
    for (let index = 0; index < count; index += 1) await requestCode(email, createCaller());
  }

  it('refuse a sixth code for an address within the hour, from any caller', async () => {
    await requestCodes(5);

    expect(await getOutcome(requestCode())).toBe('rateLimited');
  });

  it('refuse an eleventh code for an address within the day', async () => {
    await requestCodes(5);
    services.now += HOUR_MS;
    await requestCodes(5);
    services.now += HOUR_MS;

    expect(await getOutcome(requestCode())).toBe('rateLimited');
  });

  it("refuse a caller's 31st code within the hour, for any address", async () => {
    for (let index = 0; index < 30; index += 1) await requestCode(createEmailAddress());

    expect(await getOutcome(requestCode())).toBe('rateLimited');
  });
});

it.each(['', 'no-at-sign', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'refuses the address %j',
  async (address) => {
    expect(await getOutcome(requestCode(address))).toBe('invalidRequest');
  },
);
