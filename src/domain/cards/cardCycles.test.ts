// Unless a test overrides it, the card is added on Tuesday 2027-01-12 with 1,250 and a minimum of 35.
// It closes on the 20th and is due on the 15th.
import { CardTimeline } from '@test/fixtures/cardTimeline';
import { clearOverdue } from './cardStatus';
import { listCardPaymentOutcomes } from './cardSummary';

describe('a new card', () => {
  it('takes the entered figures as an unconfirmed statement when its cycle has closed', () => {
    expect(new CardTimeline().record.statements).toMatchObject([
      { cycleKey: '2026-12', balance: 1250_00, minimum: 35_00, isConfirmed: false },
    ]);
  });

  it('caps the minimum at the statement balance', () => {
    expect(new CardTimeline({ balance: 20_00 }).summary.currentCycle.minimum).toBe(20_00);
  });

  it('is not overdue when its due day has just passed', () => {
    expect(new CardTimeline({ dueDay: 11 }).summary.status).toBe('unpaid');
  });

  it('pays its current balance before the first closing', () => {
    const card = new CardTimeline({ statementDay: 14, dueDay: 28 }).addPurchase(50_00);

    card.setStatus('paid');

    expect(card.summary).toMatchObject({ status: 'paid', balance: 0, statements: [] });
  });
});

describe('the payments of a cycle', () => {
  it.each([
    [[34_99], 'unpaid'],
    [[20_00, 15_00], 'min_paid'],
    [[1249_99], 'min_paid'],
    [[1000_00, 250_00], 'paid'],
    [[2000_00], 'paid'],
  ])('%j make it %s', (amounts, expectedStatus) => {
    const card = new CardTimeline();

    for (const amount of amounts) card.addPayment(amount);

    expect(card.summary.status).toBe(expectedStatus);
  });

  it('pay the statement although later purchases remain', () => {
    const card = new CardTimeline().addPurchase(300_00).addPayment(1250_00);

    expect(card.summary).toMatchObject({ status: 'paid', balance: 300_00 });
  });

  it('keep it paid after they cleared the whole balance and a purchase follows', () => {
    const card = new CardTimeline().addPurchase(-250_00).addPayment(1000_00);

    card.addPurchase(40_00).advanceTo('2027-01-16');

    expect(card.summary.status).toBe('paid');
  });
});

describe('a statement whose whole balance was refunded before a later purchase', () => {
  const card = new CardTimeline().addPurchase(-1250_00).advanceTo('2027-01-17').addPurchase(25_00);

  it('stays paid', () => {
    expect(card.summary.status).toBe('paid');
  });

  it('counts as on time', () => {
    expect(card.summary.currentCycle.isMinimumOnTime).toBe(true);
  });
});

describe('the due date', () => {
  it.each([
    ['2027-01-15', 'unpaid'],
    ['2027-01-16', 'overdue'],
  ])('leaves an unpaid card on %s %s', (today, expectedStatus) => {
    expect(new CardTimeline().advanceTo(today).summary.status).toBe(expectedStatus);
  });

  it('is the shifted one for overdue', () => {
    expect(new CardTimeline({ dueDay: 16 }).advanceTo('2027-01-19').summary.status).toBe('unpaid');
  });

  it('makes a min-paid card overdue, with the minimum on time', () => {
    const { overdueCycle } = new CardTimeline().addPayment(35_00).advanceTo('2027-01-16').summary;

    expect(overdueCycle).toMatchObject({ isMinimumOnTime: true, remainingAmount: 1215_00 });
  });

  it('never makes an unconfirmed zero statement overdue', () => {
    expect(new CardTimeline({ balance: 0 }).advanceTo('2027-01-19').summary.status).toBe('unpaid');
  });
});

describe('a new statement', () => {
  it('includes a purchase of the closing day, and not one of the day after', () => {
    const card = new CardTimeline().addPayment(1250_00);

    card.addPurchase(10_00, '2027-01-20').addPurchase(7_00, '2027-01-21').advanceTo('2027-01-21');

    expect(card.summary.currentCycle.statement?.balance).toBe(10_00);
  });

  it('starts unpaid after only the minimum was paid', () => {
    const card = new CardTimeline().addPayment(35_00).advanceTo('2027-01-21');

    expect(card.summary).toMatchObject({
      status: 'unpaid',
      cycles: [{ status: 'carried' }, { remainingAmount: 1215_00 }],
    });
  });

  it('leaves the card overdue while an earlier minimum is unmet', () => {
    const { summary } = new CardTimeline().addPayment(10_00).advanceTo('2027-01-21');

    expect(summary).toMatchObject({ status: 'overdue', overdueCycle: { missedMinimum: 25_00 } });
  });

  it('counts one payment toward itself and the missed minimum', () => {
    const card = new CardTimeline().advanceTo('2027-01-21').addPayment(35_00);

    expect(card.summary.status).toBe('min_paid');
  });

  it('is no longer overdue once the missed minimum is cleared by hand', () => {
    const card = new CardTimeline().advanceTo('2027-01-21').apply(clearOverdue);

    expect(card.summary.status).toBe('unpaid');
  });

  it('can become overdue after an earlier one was cleared', () => {
    const card = new CardTimeline().advanceTo('2027-01-16').apply(clearOverdue);

    expect(card.advanceTo('2027-02-17').summary.status).toBe('overdue');
  });

  it('shrinks by a payment that is backdated to the previous cycle', () => {
    const card = new CardTimeline().addPurchase(90_00).advanceTo('2027-01-25');

    card.addPayment(1250_00, '2027-01-14');

    expect(card.summary.cycles).toMatchObject([
      { status: 'paid', paidAmount: 1250_00 },
      { status: 'unpaid', paidAmount: 0, remainingAmount: 90_00 },
    ]);
  });
});

describe('a statement that is due after the next one closes', () => {
  // Due Saturday January 16, moved to Tuesday the 19th. The next statement closes on the 16th.
  const createCard = () =>
    new CardTimeline({ statementDay: 16, dueDay: 16 }).addPurchase(90_00).advanceTo('2027-01-17');

  it('stays due, and the next one asks only for the rest', () => {
    expect(createCard().summary.cycles).toMatchObject([
      { status: 'unpaid', remainingAmount: 1250_00 },
      { status: 'unpaid', remainingAmount: 90_00 },
    ]);
  });

  it('does not lend its minimum payment to the next one', () => {
    const card = createCard().addPayment(35_00).advanceTo('2027-01-20');

    expect(card.summary.currentCycle).toMatchObject({ status: 'unpaid', remainingAmount: 1305_00 });
  });
});

describe('listCardPaymentOutcomes', () => {
  it.each([
    ['a minimum paid by the due date as on time', '2027-01-15', true],
    ['a minimum paid after the due date as late', '2027-01-16', false],
  ])('counts %s', (_, paymentDate, isOnTime) => {
    const { record, context } = new CardTimeline()
      .advanceTo('2027-01-17')
      .addPayment(35_00, paymentDate);

    expect(listCardPaymentOutcomes({ records: [record] }, context)).toEqual([
      { id: 'card-1:2026-12', dueDate: '2027-01-15', isOnTime },
    ]);
  });

  it('leaves out an unpaid statement that is not yet due', () => {
    const { record, context } = new CardTimeline();

    expect(listCardPaymentOutcomes({ records: [record] }, context)).toEqual([]);
  });
});
