import {
  deleteAdjustment,
  deleteLoanRows,
  insertAdjustment,
  saveLoanRecords,
} from '@/database/repositories/loans';
import { addDays, type IsoDate } from '@/domain/dates';
import { getProjectedIndex } from '@/domain/loans/installments';
import type { Loan, LoanAdjustment } from '@/domain/loans/loan';
import { createLoanRecords, editLoanRecords, type LoanInput } from '@/domain/loans/loanInput';
import { isLoanFinished } from '@/domain/loans/loanSummary';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import type { MinorUnits } from '@/domain/money';
import type { ReminderSettings, ReminderTarget } from '@/domain/reminders/reminder';
import type { Stores } from '@/stores/createStores';
import { assertLinkedAccount } from '@/stores/ledger/ledgerSelectors';
import { saveReminder } from '@/stores/reminders/reminderActions';
import { assertItemWritable } from '@/stores/tiers/tierGuards';
import { writeWithUndo, type Undo } from '@/stores/undo';
import { findLoanSummary, getLoanSummary } from './loansStore';
import { processLoanAutopay } from './processLoanAutopay';

/** Only payment plans have a limit, and a finished one no longer counts. */
export function listLimitedPlans(loans: readonly TrackedLoan[]): Loan[] {
  return loans
    .filter((tracked) => tracked.loan.kind === 'plan' && !isLoanFinished(tracked))
    .map(({ loan }) => loan);
}

export function getLoanReminderTarget(loan: Pick<Loan, 'id' | 'kind' | 'isDemo'>): ReminderTarget {
  const targetType = loan.kind === 'plan' ? 'plan' : 'loan';
  return { targetType, targetId: loan.id, isDemo: loan.isDemo };
}

export async function saveLoan(
  stores: Stores,
  input: LoanInput,
  reminder?: ReminderSettings,
): Promise<void> {
  const { clock, crypto } = stores.services;
  await stores.database.write(async (db) => {
    const { today } = stores.today.getState();
    const saved = findLoanSummary(stores, input.id);
    const records = saved
      ? editLoanRecords(saved, input, { today, correctionId: crypto.createId() })
      : createLoanRecords(input, { today, createdAt: clock.now().getTime(), isDemo: false });
    const { loan } = records;
    assertLinkedAccount(stores, loan, loan.paymentAccountId);
    const staysFinished = saved?.balance === 0 && input.balance === 0;
    if (loan.kind === 'plan' && !loan.isDemo && !staysFinished) {
      assertItemWritable(stores, 'plans', listLimitedPlans(stores.loans.getState().loans), loan.id);
    }
    await saveLoanRecords(db, records);
    if (reminder) await saveReminder(db, stores, getLoanReminderTarget(loan), reminder);
  });
  if (input.isAutopay) await processLoanAutopay(stores, stores.today.getState().today);
}

export function deleteLoan(stores: Stores, loanId: string): Promise<Undo> {
  return writeWithUndo(stores, (db) => deleteLoanRows(db, loanId));
}

interface DrawInput {
  id: string;
  loanId: string;
  amount: MinorUnits;
  date: IsoDate;
}

/** Raises a line's balance. */
export async function logLineDraw(stores: Stores, draw: DrawInput): Promise<Undo> {
  await stores.database.write(async (db) => {
    const line = getLoanSummary(stores, draw.loanId);
    const installmentIndex = getProjectedIndex(line, addDays(draw.date, 1));
    const { isDemo } = line.loan;
    await insertAdjustment(db, { ...draw, kind: 'draw', installmentIndex, isDemo });
  });
  return () => stores.database.write((db) => deleteAdjustment(db, draw.id));
}

/** Deletes a draw or a balance correction. */
export async function deleteLoanAdjustment(
  stores: Stores,
  adjustment: LoanAdjustment,
): Promise<Undo> {
  await stores.database.write((db) => deleteAdjustment(db, adjustment.id));
  return () => stores.database.write((db) => insertAdjustment(db, adjustment));
}
