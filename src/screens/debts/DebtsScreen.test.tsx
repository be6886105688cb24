import { screen } from '@testing-library/react-native';
import {
  buildLoanInput,
  buildPlanInput,
  buildRewardInput,
  buildSubscriptionInput,
} from '@test/fixtures/loans';
import { fillField, openLink, press, renderApp } from '@test/renderApp';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveReward } from '@/stores/rewards/rewardActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';

it('adds a pay-in-4 plan from a name and a price', async () => {
  await openLink(await renderApp(), 'debts?segment=plan');

  await press('Add payment plan');
  await fillField('Name', 'Sneakers');
  await fillField('Total price', '120');
  await press('Save');

  expect(screen.getByText('$30.00 every 2 weeks')).toBeOnTheScreen();
});

it('opens Plans in place of the form at the limit', async () => {
  const services = await renderApp({
    seed: async (stores) => {
      for (const id of ['first', 'second']) await saveLoan(stores, buildPlanInput({ id }));
    },
  });
  await openLink(services, 'debts?segment=plan');

  await press('Add payment plan');

  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

it('computes the payment from the term', async () => {
  await openLink(await renderApp(), 'LoanForm?kind=installment');

  await fillField('Number of payments', '180');
  await fillField('Amount borrowed', '200,000');
  await fillField('Annual rate', '7.5');

  expect(screen.getByLabelText('Payment')).toHaveDisplayValue('1854.02');
});

it('keeps the typed price when a plan switches to other terms', async () => {
  await openLink(await renderApp(), 'LoanForm?kind=plan');

  await fillField('Total price', '120');
  await press('Other terms', 'radio');
  await fillField('Number of payments', '6');

  expect(screen.getByText('6 payments of $20.00')).toBeOnTheScreen();
});

it('shows a changed payment after an edit', async () => {
  const services = await renderApp({ seed: (stores) => saveLoan(stores, buildLoanInput()) });
  await openLink(services, 'loan/loan-1');

  await press('Edit');
  await fillField('Payment', '250');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Mark $250.00 paid' })).toBeOnTheScreen();
});

it('pays one installment when the check mark is tapped twice', async () => {
  const services = await renderApp({ seed: (stores) => saveLoan(stores, buildLoanInput()) });
  await openLink(services, 'loan/loan-1');
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);

  await press('Mark $150.00 paid');
  await press('Mark $150.00 paid');

  expect(screen.getByText('1 of 65')).toBeOnTheScreen();
  now.mockRestore();
});

it('leaves the rest due when a logged payment is lowered', async () => {
  const services = await renderApp({ seed: (stores) => saveLoan(stores, buildLoanInput()) });
  await openLink(services, 'loan/loan-1');
  await press('Mark $150.00 paid');

  await press('Jan 12, 2027');
  await fillField('Amount', '100');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Mark $50.00 paid' })).toBeOnTheScreen();
});

it('moves a loan to Finished after an extra payment of its balance', async () => {
  const services = await renderApp({ seed: (stores) => saveLoan(stores, buildLoanInput()) });
  await openLink(services, 'debts?segment=installment');

  await press(/Car loan/);
  await press('Log payment');
  await press('Extra', 'radio');
  await fillField('Amount', '8000');
  await press('Save');
  await press('Back');

  expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
});

it('takes a paused subscription out of the yearly total', async () => {
  const services = await renderApp({
    seed: (stores) => saveSubscription(stores, buildSubscriptionInput()),
  });
  await openLink(services, 'debts?segment=subscriptions');
  expect(screen.getByText('$191.88')).toBeOnTheScreen();

  await press(/Streamly/);
  await press('Pause');
  await press('Back');

  expect(screen.queryByText('$191.88')).toBeNull();
});

it('shows a yearly price per month, and does not repeat it per year', async () => {
  const subscription = buildSubscriptionInput({ cycle: 'yearly', amount: 120_00 });
  const services = await renderApp({ seed: (stores) => saveSubscription(stores, subscription) });

  await openLink(services, 'subscription/subscription-1');

  expect(screen.getByText('$10.00')).toBeOnTheScreen();
  expect(screen.queryByText('Per year')).toBeNull();
});

it('ignores a late layout event from a row of the previous segment', async () => {
  const services = await renderApp({ seed: (stores) => saveReward(stores, buildRewardInput()) });
  await openLink(services, 'debts?segment=rewards');
  let cell = screen.getByText('Skyway Miles').parent;
  while (cell && !cell.props.onLayout) cell = cell.parent;
  const onLayout = cell?.props.onLayout;

  await press('Loans', 'radio');

  expect(() => onLayout({ nativeEvent: { layout: { width: 350, height: 70 } } })).not.toThrow();
});

it('shows the empty state after the last reward is deleted', async () => {
  const services = await renderApp({ seed: (stores) => saveReward(stores, buildRewardInput()) });
  await openLink(services, 'debts?segment=rewards');

  await press(/Skyway Miles/);
  await press('Delete program');
  await press('Delete');

  expect(screen.getByText('No rewards yet')).toBeOnTheScreen();
});
