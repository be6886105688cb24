import { CardTimeline } from '@test/fixtures/cardTimeline';
import { listReachableStatuses } from './cardStatus';
import { CARD_STATUSES } from './cardSummary';

const TRANSITIONS = CARD_STATUSES.flatMap((from) => CARD_STATUSES.map((to) => [from, to] as const));

describe('applyCardStatus', () => {
  it.each(TRANSITIONS)('goes from %s to %s before the due date', (from, to) => {
    expect(new CardTimeline().setStatus(from).setStatus(to).summary.status).toBe(to);
  });

  it.each(TRANSITIONS)('goes from %s to %s after the due date', (from, to) => {
    const card = new CardTimeline().advanceTo('2027-01-17');

    expect(card.setStatus(from).setStatus(to).summary.status).toBe(to);
  });

  it.each([
    ['min_paid', 25_00, 'minimum'],
    ['paid', 1240_00, 'full'],
  ] as const)('logs only what is missing for %s', (status, amount, kind) => {
    const card = new CardTimeline().addPayment(10_00).setStatus(status);

    expect(card.record.payments.at(-1)).toMatchObject({ amount, kind });
  });

  it('keeps a partial payment when it clears overdue', () => {
    const card = new CardTimeline().addPayment(10_00).advanceTo('2027-01-17').setStatus('unpaid');

    expect(card.summary).toMatchObject({ status: 'unpaid', balance: 1240_00 });
  });

  it('confirms a zero statement that is marked paid, and logs nothing', () => {
    const card = new CardTimeline({ balance: 0 }).setStatus('paid');

    expect(card.summary).toMatchObject({ status: 'paid', payments: [] });
  });
});

it('lifts a manual overdue mark with a payment of the minimum', () => {
  expect(new CardTimeline().setStatus('overdue').addPayment(35_00).summary.status).toBe('min_paid');
});

it('does not offer min paid or overdue on a card that owes nothing', () => {
  const { record, context } = new CardTimeline({ balance: 0 });

  expect(listReachableStatuses(record, context)).toEqual(['paid', 'unpaid']);
});
