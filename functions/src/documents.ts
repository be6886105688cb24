import {
  GrpcStatus,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

const PAGE_SIZE = 100;

export interface JobResult {
  sentCount: number;
  failedCount: number;
}

/**
 * Runs `sendFor` on every result of the ordered `query`, holding one page in memory at a time.
 * `sendFor` resolves to whether it sent a message. A rejection is logged and stops nothing else.
 */
export async function sendForEachDocument(
  query: Query,
  sendFor: (document: QueryDocumentSnapshot) => Promise<boolean>,
): Promise<JobResult> {
  const result = { sentCount: 0, failedCount: 0 };
  let pageQuery = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map(async (document) => {
        try {
          if (await sendFor(document)) result.sentCount += 1;
        } catch (error) {
          result.failedCount += 1;
          logger.error(`Processing ${document.ref.path} failed`, error);
        }
      }),
    );
    if (docs.length < PAGE_SIZE) return result;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Resolves to `false`, writing nothing, if `document` was changed or deleted since it was read. */
export async function updateIfUnchanged(
  document: QueryDocumentSnapshot,
  changes: DocumentData,
): Promise<boolean> {
  try {
    await document.ref.update(changes, { lastUpdateTime: document.updateTime });
    return true;
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : null;
    if (code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND) return false;
    throw error;
  }
}
