import { fireEvent, screen } from '@testing-library/react-native';
import { buildLoanInput } from '@test/fixtures/loans';
import { fillField, openLink, press, renderApp, restartApp } from '@test/renderApp';
import type { LoanInput } from '@/domain/loans/loanInput';
import { saveLoan } from '@/stores/loans/loanActions';

async function openPlan(overrides: Partial<LoanInput> = {}) {
  const services = await renderApp({
    seed: (stores) => saveLoan(stores, buildLoanInput(overrides)),
  });
  await openLink(services, 'PayoffPlan');
  return services;
}

it('shows the chosen plan on Home after a restart', async () => {
  const services = await openPlan({ paymentAmount: 100_00 });

  await fillField('Extra each month', '50');
  await press('Follow this plan');
  await restartApp(services);

  expect(screen.getByText('Debt-free in June 2032')).toBeOnTheScreen();
});

it('fills the field from the slider', async () => {
  await openPlan();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Extra each month')).toHaveDisplayValue('10.00');
});

it('names the extra amount that a payment below the interest needs', async () => {
  await openPlan({ annualRatePercent: 29 });

  expect(screen.getByText('Avalanche needs at least $44 extra a month.')).toBeOnTheScreen();
});

it('names a debt that has no rate', async () => {
  await openPlan({ annualRatePercent: null });

  expect(screen.getByRole('button', { name: /No interest rate/ })).toBeOnTheScreen();
});
