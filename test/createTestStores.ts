import type { IsoDate } from '@/domain/dates';
import { createStores, type Stores } from '@/stores/createStores';
import { processElapsedDays } from '@/stores/processElapsedDays';
import { createTestServices, type TestOptions, type TestServices } from './createTestServices';

export type TestStores = Stores & { services: TestServices };

/** Builds the real stores over real SQLite and fake device services. */
export async function createTestStores(options?: TestOptions): Promise<TestStores> {
  const services = createTestServices(options);
  return { ...(await createStores(services)), services };
}

/** Moves the clock to `date` and runs what the app runs on return to the foreground. */
export async function advanceToDate(stores: TestStores, date: IsoDate): Promise<void> {
  stores.services.clock.setDate(date);
  await processElapsedDays(stores);
}
