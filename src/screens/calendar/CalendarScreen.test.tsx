import { fireEvent, screen } from '@testing-library/react-native';
import type { TestOptions } from '@test/createTestServices';
import { advanceToDate, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addRecurringRule } from '@test/fixtures/ledger';
import { buildLoanInput, buildPlanInput } from '@test/fixtures/loans';
import { fillField, flushUpdates, openLink, press, renderApp, restartApp } from '@test/renderApp';
import * as dayTileModule from '@/components/schedule/DayTile';
import { saveLoan } from '@/stores/loans/loanActions';

const FRIDAY = /^Friday, Jan 15/;

async function openCalendar(seed: (stores: TestStores) => Promise<unknown>, options?: TestOptions) {
  const services = await renderApp({ ...options, seed });
  await openLink(services, 'calendar?date=2027-01-15');
  return services;
}

function getDay(name: RegExp) {
  return screen.getByRole('radio', { name });
}

async function addCardAndLoan(stores: TestStores) {
  await addCard(stores);
  await saveLoan(stores, buildLoanInput());
}

async function addTwoOverdueLoans(stores: TestStores) {
  await advanceToDate(stores, '2027-01-04');
  await saveLoan(stores, buildLoanInput({ nextDueDate: '2027-01-05' }));
  await saveLoan(stores, buildLoanInput({ id: 'loan-2', name: 'Sofa', nextDueDate: '2027-01-06' }));
  await advanceToDate(stores, '2027-01-12');
}

describe('the month view', () => {
  it('speaks a day’s total, heat and items', async () => {
    await openCalendar(addCardAndLoan);

    expect(getDay(FRIDAY)).toHaveAccessibleName(
      'Friday, Jan 15, $1,400.00 due, heat 4 of 4, Summit Visa, Car loan',
    );
  });

  it('names the holiday that moved a due date', async () => {
    await openCalendar((stores) => addCard(stores, { dueDay: 18 }));

    await press(/^Tuesday, Jan 19/, 'radio');

    expect(screen.getByText('Moved from Jan 18, Martin Luther King Jr. Day')).toBeOnTheScreen();
  });

  it('redraws only the two cells whose selection changes', async () => {
    const drawTile = jest.spyOn(dayTileModule, 'DayTile');
    await openCalendar(addCard);
    drawTile.mockClear();

    await press(/^Thursday, Jan 21/, 'radio');

    expect(drawTile.mock.calls.map(([{ marks }]) => marks.dayOfMonth)).toEqual([15, 21]);
    drawTile.mockRestore();
  });

  it('says that the minimum of an overdue card was paid', async () => {
    await openCalendar(async (stores) => {
      await addCard(stores, { autopay: 'minimum' });
      await advanceToDate(stores, '2027-01-16');
    });

    expect(screen.getAllByText('1 day overdue · Min paid')).not.toHaveLength(0);
  });

  it('says when a year lies beyond the holiday table', async () => {
    const services = await renderApp();

    await openLink(services, 'calendar?date=2037-01-05');

    expect(screen.getByText(/due dates move for weekends only/)).toBeOnTheScreen();
  });

  it('warns of the first day on which cash falls below zero', async () => {
    await openCalendar(async (stores) => {
      await addAccount(stores);
      await addRecurringRule(stores, { nextDate: '2027-01-14' });
      await addCard(stores);
    });

    expect(screen.getByText(/\$1,150\.00 short on Fri, Jan 15/)).toBeOnTheScreen();
  });

  it('shows and speaks no amount in Privacy Mode', async () => {
    await openCalendar(addCardAndLoan, { settings: { privacyMode: true } });

    expect([...screen.queryAllByText(/\$/), ...screen.queryAllByLabelText(/\$/)]).toEqual([]);
  });

  it('remembers the filters after a restart', async () => {
    const services = await openCalendar(addCardAndLoan);
    await press('Filters');
    await press('Minimum', 'radio');
    await press('Loans', 'switch');

    await restartApp(services);
    await openLink(services, 'calendar');

    expect(getDay(FRIDAY)).toHaveAccessibleName(/\$35\.00 due/);
  });
});

describe('paying from the calendar', () => {
  it('undoes a one-tap payment', async () => {
    await openCalendar(addCard);
    await press('Mark Summit Visa paid');
    expect(getDay(FRIDAY)).toHaveAccessibleName(/all paid/);

    await press('Undo');

    expect(getDay(FRIDAY)).toHaveAccessibleName(/\$1,250\.00 due/);
  });

  it('pays the minimum', async () => {
    await openCalendar(addCard);

    await press(/^Summit Visa/);
    await press('Pay the minimum · $35.00');

    expect(getDay(FRIDAY)).toHaveAccessibleName(/\$1,215\.00 due/);
  });

  it('pays another amount', async () => {
    await openCalendar(addCard);

    await press(/^Summit Visa/);
    await press('Pay another amount');
    await fillField('Amount', '500');
    await press(/^(Save|Log payment)$/);

    expect(getDay(FRIDAY)).toHaveAccessibleName(/\$750\.00 due/);
  });

  it('pays once when the second tap of a double tap lands on another row', async () => {
    await openCalendar(addTwoOverdueLoans);
    await press(/2 overdue payments/);
    const payButtons = screen.getAllByRole('button', { name: /^Mark .* paid$/ });

    payButtons.forEach((button) => fireEvent.press(button));
    await flushUpdates();

    expect(screen.getByText('$150.00 left · $150.00 paid')).toBeOnTheScreen();
  });
});

describe('the other views', () => {
  it('lists later months in the agenda', async () => {
    await openCalendar(addCard);

    await press('Agenda', 'radio');

    expect(await screen.findByText('Moved from Feb 15, Presidents’ Day')).toBeOnTheScreen();
  });

  it('says in the year view when a plan ends', async () => {
    await openCalendar((stores) => saveLoan(stores, buildPlanInput()));

    await press('Year', 'radio');

    expect(screen.getByRole('button', { name: 'Headphones: last payment' })).toHaveTextContent(
      /Feb 25/,
    );
  });
});

describe('easing a busy week', () => {
  async function previewDayTen() {
    await openCalendar(addCardAndLoan);
    await press(/^Ease a busy week/);
    await press(/^Due day/);
    await press(/^Day 10/, 'radio');
    await press('My issuer moved it');
  }

  it('changes nothing until the user confirms', async () => {
    await previewDayTen();

    await press('Not yet');
    await press('Back');
    await press('Next month');

    expect(getDay(/^Wednesday, Feb 10/)).toHaveAccessibleName(/nothing due/);
  });

  it('moves future statements once the user confirms', async () => {
    await previewDayTen();

    await press('Yes, use the new day');
    await press('Next month');

    expect(getDay(/^Wednesday, Feb 10/)).toHaveAccessibleName(/Summit Visa/);
  });
});
