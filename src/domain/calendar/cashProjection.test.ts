import { buildDueItem, buildPayday, USD_RATES } from '@test/fixtures/schedule';
import type { Schedule } from '@/domain/schedule';
import { projectCash } from './cashProjection';

const TODAY = '2027-01-12';

function projectFrom500({ dueItems = [], milestones = [] }: Partial<Schedule>) {
  return projectCash({
    cashBalance: { total: 500_00, missingCurrencies: [] },
    schedule: { dueItems, milestones },
    range: { startDate: TODAY, endDate: '2027-01-31' },
    amountMode: 'full',
    rates: USD_RATES,
  });
}

describe('projectCash', () => {
  it('nets a payday against the payments of the same day', () => {
    const { balances } = projectFrom500({
      dueItems: [buildDueItem('2027-01-15', 800_00)],
      milestones: [buildPayday('2027-01-15', 1000_00)],
    });

    expect(balances.get('2027-01-15')).toBe(700_00);
  });

  it('does not add today’s income again', () => {
    const { balances } = projectFrom500({ milestones: [buildPayday(TODAY, 1000_00)] });

    expect(balances.get(TODAY)).toBe(500_00);
  });

  it('deducts an overdue payment today', () => {
    const dueItems = [buildDueItem('2027-01-08', 100_00, { status: 'overdue' })];

    expect(projectFrom500({ dueItems }).balances.get(TODAY)).toBe(400_00);
  });

  it('reports the first day below zero', () => {
    const dueItems = ['2027-01-14', '2027-01-20', '2027-01-25'].map((date) =>
      buildDueItem(date, 300_00),
    );

    expect(projectFrom500({ dueItems }).shortfall).toEqual({
      date: '2027-01-20',
      balance: -100_00,
    });
  });

  it('names the currency of a payment that it leaves out', () => {
    const dueItems = [buildDueItem('2027-01-20', 300_00, { currency: 'TRY' })];

    expect(projectFrom500({ dueItems }).missingCurrencies).toEqual(['TRY']);
  });

  it('reports no shortfall at exactly zero', () => {
    expect(projectFrom500({ dueItems: [buildDueItem(TODAY, 500_00)] }).shortfall).toBeNull();
  });
});
