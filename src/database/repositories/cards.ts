import { and, asc, eq, gte, or, sql } from 'drizzle-orm';
import { captureRows, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { insertRows } from '@/database/insertRows';
import {
  accounts,
  cardCashBackRates,
  cards,
  cardStatements,
  importMappings,
  imports,
  payments,
  recurringRules,
  reminders,
  subscriptionCharges,
  subscriptions,
  transactions,
} from '@/database/schema';
import type { Card, CardRecord, DailyCharge } from '@/domain/cards/card';
import { groupBy } from '@/domain/collections';
import { deleteAccountRows } from './accounts';
import { deleteTargetPayments, listPayments } from './payments';
import { deleteReminder } from './reminders';

function listDailyCharges(db: Sql): Promise<(DailyCharge & { cardId: string })[]> {
  const { accountId, amount, date, importId } = transactions;
  // A cross join fixes the join order, so that only the cards' transactions are visited.
  return db
    .select({
      cardId: accountId,
      date,
      enteredAmount: sql<number>`sum(iif(${importId} is null, -${amount}, 0))`,
      importedAmount: sql<number>`sum(iif(${importId} is null, 0, -${amount}))`,
    })
    .from(cards)
    .crossJoin(transactions)
    .where(and(eq(accountId, cards.id), gte(date, cards.balanceDate)))
    .groupBy(cards.id, date);
}

export async function listCardRecords(db: Sql): Promise<CardRecord[]> {
  const cardRows = await db
    .select()
    .from(cards)
    .orderBy(asc(cards.createdAt), sql`rowid`);
  const statementRows = await db
    .select()
    .from(cardStatements)
    .orderBy(asc(cardStatements.cycleKey));
  const statements = groupBy(statementRows, (row) => row.cardId);
  const cardPayments = groupBy(await listPayments(db, 'card'), (row) => row.targetId);
  const charges = groupBy(await listDailyCharges(db), (row) => row.cardId);
  const rates = groupBy(await db.select().from(cardCashBackRates), (row) => row.cardId);

  return cardRows.map((card) => ({
    card,
    statements: statements.get(card.id) ?? [],
    payments: cardPayments.get(card.id) ?? [],
    dailyCharges: charges.get(card.id) ?? [],
    cashBackRates: (rates.get(card.id) ?? []).map(({ categoryId, percent }) => ({
      categoryId,
      percent,
    })),
  }));
}

/** Inserts or updates a card together with its ledger account. */
export async function upsertCard(db: Sql, card: Card): Promise<void> {
  const { id, name, currency, createdAt, isDemo } = card;
  await db
    .insert(accounts)
    .values({ id, name, currency, createdAt, isDemo, type: 'card', openingBalance: 0 })
    .onConflictDoUpdate({ target: accounts.id, set: { name, currency } });
  await db.insert(cards).values(card).onConflictDoUpdate({ target: cards.id, set: card });
}

export async function replaceStatements(db: Sql, { card, statements }: CardRecord): Promise<void> {
  await db.delete(cardStatements).where(eq(cardStatements.cardId, card.id));
  await insertRows(db, cardStatements, statements);
}

export async function replaceCashBackRates(db: Sql, record: CardRecord): Promise<void> {
  const { id: cardId, isDemo } = record.card;
  await db.delete(cardCashBackRates).where(eq(cardCashBackRates.cardId, cardId));
  const rows = record.cashBackRates.map((rate) => ({ ...rate, cardId, isDemo }));
  await insertRows(db, cardCashBackRates, rows);
}

export async function hasCardTransactions(db: Sql, cardId: string): Promise<boolean> {
  const rows = await db
    .select({ id: transactions.id })
    .from(transactions)
    .where(eq(transactions.accountId, cardId))
    .limit(1);
  return rows.length > 0;
}

/** Deletes a card with its statements, payments and purchases. No other account's balance changes. */
export async function deleteCardRows(db: Sql, cardId: string): Promise<Revert> {
  const revert = await captureRows(db, [
    [accounts, eq(accounts.id, cardId)],
    [cards, eq(cards.id, cardId)],
    [cardStatements, eq(cardStatements.cardId, cardId)],
    [cardCashBackRates, eq(cardCashBackRates.cardId, cardId)],
    [payments, eq(payments.targetId, cardId)],
    [transactions, or(eq(transactions.accountId, cardId), eq(transactions.toAccountId, cardId))],
    [recurringRules, eq(recurringRules.accountId, cardId)],
    [imports, eq(imports.accountId, cardId)],
    [importMappings, eq(importMappings.accountId, cardId)],
    [subscriptions, eq(subscriptions.billedToCardId, cardId)],
    [subscriptionCharges, eq(subscriptionCharges.billedToCardId, cardId)],
    [reminders, eq(reminders.targetId, cardId)],
  ]);
  await deleteTargetPayments(db, cardId);
  await deleteReminder(db, cardId);
  await deleteAccountRows(db, cardId);
  return revert;
}
