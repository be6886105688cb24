import { CardTimeline } from '@test/fixtures/cardTimeline';
import { getTargetUtilizationPayment } from './cardBalance';
import { changeCardBalance } from './cardEdits';

describe('a card’s balance', () => {
  it('is the entered balance plus later purchases minus later payments', () => {
    const card = new CardTimeline().advanceTo('2027-01-14').addPurchase(80_00).addPayment(200_00);

    expect(card.summary.balance).toBe(1130_00);
  });

  it.each([
    ['a purchase before the entry', '2027-01-11', false, 1250_00],
    ['a purchase added later on the day of the entry', '2027-01-12', false, 1260_00],
    ['an imported row of the day of the entry', '2027-01-12', true, 1250_00],
    ['an imported row after the entry', '2027-01-13', true, 1260_00],
    ['a purchase dated tomorrow', '2027-01-14', false, 1250_00],
  ])('handles %s', (_, date, isImported, expectedBalance) => {
    const card = new CardTimeline().advanceTo('2027-01-13').addPurchase(10_00, date, isImported);

    expect(card.summary.balance).toBe(expectedBalance);
  });

  it('equals a new entry although that day already has a purchase and a payment', () => {
    const card = new CardTimeline().addPurchase(80_00).addPayment(200_00);

    card.apply((record, context) => changeCardBalance(record, 900_00, context));

    expect(card.summary.balance).toBe(900_00);
  });

  it('goes into credit after a refund', () => {
    const card = new CardTimeline({ balance: 20_00 }).addPurchase(-50_00);

    expect(card.summary).toMatchObject({
      balance: -30_00,
      availableCredit: 5030_00,
      utilization: 0,
    });
  });

  it('may exceed the limit', () => {
    const card = new CardTimeline({ balance: 5500_00 });

    expect(card.summary).toMatchObject({ availableCredit: -500_00, utilization: 1.1 });
  });
});

describe('getTargetUtilizationPayment', () => {
  it.each([
    [1499_99, 0],
    [1500_00, 1],
    [2000_00, 500_01],
  ])('brings a balance of %i under 30%% of 5,000 with %i', (balance, expectedPayment) => {
    expect(getTargetUtilizationPayment(balance, 5000_00)).toBe(expectedPayment);
  });
});
