import { createTestStores } from '@test/createTestStores';
import { readAllTables } from '@test/fixtures/backup';
import { addCard } from '@test/fixtures/cards';
import { addAccount, CHECKING_ID } from '@test/fixtures/ledger';
import { buildLoanInput } from '@test/fixtures/loans';
import { getMonthRange } from '@/domain/dates';
import { saveLoan } from '@/stores/loans/loanActions';
import { payDueItem } from './payDueItem';
import { getSchedule } from './schedule';

const FROM_CHECKING = { paymentAccountId: CHECKING_ID };

it.each([
  ['card', (stores) => addCard(stores, FROM_CHECKING)],
  ['loan', (stores) => saveLoan(stores, buildLoanInput(FROM_CHECKING))],
])(
  'leaves the earlier state whole when any write of a %s payment fails',
  async (_kind, addDebt) => {
    const stores = await createTestStores();
    await addAccount(stores);
    await addDebt(stores);
    const getDueItem = () => getSchedule(stores, getMonthRange('2027-01')).dueItems[0];
    const earlierTables = await readAllTables(stores);
    let writeCount = 0;

    for (; getDueItem().status !== 'paid'; writeCount += 1) {
      expect(await readAllTables(stores)).toEqual(earlierTables);
      stores.services.databaseFile.remainingWriteCount = writeCount;
      await payDueItem(stores, getDueItem(), 'full').catch(() => undefined);
    }

    expect(writeCount).toBeGreaterThan(3);
  },
);
