import type { Firestore } from 'firebase-admin/firestore';
import type { HttpsFunction, HttpsOptions } from 'firebase-functions/https';
import { logger } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { deleteAccount } from './account/accounts';
import { submitReceipt } from './account/entitlements';
import { requestSignInCode, verifySignInCode } from './account/signIn';
import type { JobResult } from './documents';
import { createFeedEndpoints } from './feed/feedEndpoints';
import { identifyCaller, type Caller } from './http/caller';
import { createEndpoint } from './http/endpoint';
import { checkPriceDrops } from './priceDrops/checkPriceDrops';
import { replaceReminderRows } from './reminders/replaceReminderRows';
import { sendReminderEmails } from './reminders/sendReminderEmails';
import { handleUnsubscribe } from './reminders/unsubscribe';
import type { ServerServices } from './services';

/** 09:00 falls on a quarter hour in every time zone. */
const JOB_OPTIONS = { schedule: '*/15 * * * *', timeoutSeconds: 540, memory: '512MiB' } as const;

interface FunctionSetup {
  /** All that the public feed functions get; they are bound to no secret. */
  firestore: Firestore;
  secrets: NonNullable<HttpsOptions['secrets']>;
  /** Called on first use, since secrets have no value while Firebase lists the functions. */
  createServices(): ServerServices;
}

export function createFunctions({
  firestore,
  secrets,
  createServices,
}: FunctionSetup): Record<string, HttpsFunction | ScheduleFunction> {
  let cachedServices: ServerServices | undefined;
  const getServices = (): ServerServices => (cachedServices ??= createServices());

  function createAction(
    runAction: (services: ServerServices, caller: Caller, body: unknown) => Promise<object | void>,
  ): HttpsFunction {
    return createEndpoint({ methods: ['POST'], secrets }, async (request, response) => {
      const services = getServices();
      const caller = await identifyCaller(services.auth, request);
      response.json((await runAction(services, caller, request.body)) ?? {});
    });
  }

  function createJob(runJob: (services: ServerServices) => Promise<JobResult>): ScheduleFunction {
    return onSchedule({ ...JOB_OPTIONS, secrets }, async () => {
      logger.info('Job finished', await runJob(getServices()));
    });
  }

  return {
    ...createFeedEndpoints(firestore),
    requestSignInCode: createAction(requestSignInCode),
    verifySignInCode: createAction(verifySignInCode),
    replaceReminderRows: createAction(replaceReminderRows),
    submitReceipt: createAction(submitReceipt),
    deleteAccount: createAction(deleteAccount),
    unsubscribe: createEndpoint({ methods: ['GET', 'POST'], secrets }, (request, response) =>
      handleUnsubscribe(getServices(), request, response),
    ),
    sendReminderEmails: createJob(sendReminderEmails),
    checkPriceDrops: createJob(checkPriceDrops),
  };
}
