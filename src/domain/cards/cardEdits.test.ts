import { buildCardInput } from '@test/fixtures/cards';
import { CardTimeline } from '@test/fixtures/cardTimeline';
import type { CardTerms } from './card';
import { changeCardTerms, confirmStatement, editCard } from './cardEdits';

function changeTerms(card: CardTimeline, changes: Partial<CardTerms>) {
  return card.apply((record, context) => changeCardTerms(record, changes, context));
}

function editBalance(card: CardTimeline, balance: number) {
  const terms = buildCardInput();
  return card.apply((record, context) => editCard(record, terms, balance, context));
}

function confirmBalance(card: CardTimeline, balance: number, minimum = 35_00) {
  const { cycleKey } = card.summary.currentCycle;
  return card.apply((record) => confirmStatement(record, cycleKey, { balance, minimum }));
}

describe('changeCardTerms', () => {
  it('moves future due dates and keeps the issued one', () => {
    const card = changeTerms(new CardTimeline(), { dueDay: 10 });

    const { dueItems } = card.getSchedule('2027-01-01', '2027-02-28');

    expect(dueItems.map((item) => item.date)).toEqual(['2027-01-15', '2027-02-10']);
  });

  it('never issues a statement that is already past due', () => {
    const card = changeTerms(new CardTimeline(), { statementDay: 2, dueDay: 8 });

    expect(card.summary).toMatchObject({ status: 'unpaid', openCycle: { cycleKey: '2027-02' } });
  });

  it('does not pay a past statement when autopay is turned on', () => {
    const card = changeTerms(new CardTimeline().advanceTo('2027-01-17'), { autopay: 'full' });

    expect(card.record.payments).toEqual([]);
  });
});

describe('editCard', () => {
  it('corrects the first statement on the day the card was added', () => {
    expect(editBalance(new CardTimeline(), 1520_00).record.statements[0]?.balance).toBe(1520_00);
  });

  it('keeps the statement when the balance changes on a later day', () => {
    const card = editBalance(new CardTimeline().advanceTo('2027-01-13'), 1520_00);

    expect(card.summary).toMatchObject({ balance: 1520_00, statements: [{ balance: 1250_00 }] });
  });

  it('keeps a balance in credit, which the form shows as 0', () => {
    const card = editBalance(new CardTimeline().addPayment(1300_00), 0);

    expect(card.summary.balance).toBe(-50_00);
  });
});

describe('confirmStatement', () => {
  it('makes a confirmed zero statement paid', () => {
    expect(confirmBalance(new CardTimeline({ balance: 0 }), 0, 0).summary.status).toBe('paid');
  });

  it('makes a corrected figure the balance at closing', () => {
    const card = new CardTimeline().addPayment(1250_00).advanceTo('2027-01-22').addPurchase(20_00);

    expect(confirmBalance(card, 640_00).summary.balance).toBe(660_00);
  });

  it('keeps a balance that was entered after the closing', () => {
    expect(confirmBalance(new CardTimeline(), 900_00).summary).toMatchObject({
      balance: 1250_00,
      currentCycle: { remainingAmount: 900_00 },
    });
  });

  it('carries the confirmed minimum into the next statement', () => {
    const card = confirmBalance(new CardTimeline(), 1250_00, 48_00).advanceTo('2027-01-21');

    expect(card.summary.currentCycle.minimum).toBe(48_00);
  });
});
