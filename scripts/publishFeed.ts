import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { toUtcDate } from '../functions/src/dates';
import { parseFeedFile } from '../functions/src/feed/feedFile';
import { publishFeed } from '../functions/src/feed/publishFeed';

const USAGE = `Usage: npm run feed:publish -- FILE [--project PROJECT_ID] [--check]
  --project  The Firebase project. Defaults to GOOGLE_CLOUD_PROJECT.
  --check    Validate FILE and publish nothing.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, check: { type: 'boolean' } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(USAGE);
  const file = parseFeedFile(JSON.parse(await readFile(filePath, 'utf8')), toUtcDate(Date.now()));
  const summary = [
    `products: ${file.products?.length ?? 0}`,
    `delisted: ${file.delistedProductIds?.length ?? 0}`,
    `offers: ${file.offers?.length ?? 'unchanged'}`,
    `rates: ${file.rates ? Object.keys(file.rates.rates).length : 'unchanged'}`,
  ].join(', ');
  if (values.check) {
    console.log(`${filePath} is valid (${summary}).`);
    return;
  }
  const projectId = values.project ?? process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error(USAGE);
  await publishFeed(getFirestore(initializeApp({ projectId })), file);
  console.log(`Published to ${projectId} as of ${file.asOfDate} (${summary}).`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
