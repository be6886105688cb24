import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { logger } from 'firebase-functions/logger';
import { LOOPBACK_HOST } from '@dev/backend/addresses';
import { createAdminApp } from '@dev/backend/adminApp';
import { createDevServices } from '@dev/backend/devServices';
import { toUtcDate } from '../../src/dates';
import { parseFeedFile } from '../../src/feed/feedFile';
import { publishFeed } from '../../src/feed/publishFeed';

const app = createAdminApp(LOOPBACK_HOST);
const devServices = createDevServices(app, LOOPBACK_HOST);

afterAll(() => deleteApp(app));

export const { auth, firestore } = devServices;

/** Runs the functions' code in the test's process, on the emulators, with a settable clock. */
export function createTestServices(overrides = {}) {
  const services = {
    ...devServices,
    now: Date.now(),
    getNow: () => services.now,
    sentMail: [],
    mailer: { send: async (mail) => void services.sentMail.push(mail) },
    ...overrides,
  };
  return services;
}

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function createCaller({ verifiedEmail = createEmailAddress() } = {}) {
  const session = { userId: randomUUID(), verifiedEmail, isAnonymous: !verifiedEmail };
  return { ipAddress: randomUUID(), session };
}

export function publish(file) {
  return publishFeed(firestore, parseFeedFile(file, toUtcDate(Date.now())));
}

export function clearCollections(...names) {
  return Promise.all(names.map((name) => firestore.recursiveDelete(firestore.collection(name))));
}

/** For tests that cause a failure on purpose. */
export function silenceErrorLog() {
  jest.spyOn(logger, 'error').mockImplementation(() => {});
}
