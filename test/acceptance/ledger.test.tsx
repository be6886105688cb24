import { screen } from '@testing-library/react-native';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { openLink, press, renderApp } from '@test/renderApp';
import { startDemo } from '@/stores/demo/demoActions';

const AMOUNT_PATTERN = /\$\s?\d|\d\.\d\d/;

function expectOnlyMaskedAmounts() {
  expect(screen.getAllByText(/••••/).length).toBeGreaterThan(5);
  expect(screen.queryAllByText(AMOUNT_PATTERN)).toHaveLength(0);
  expect(screen.queryAllByLabelText(AMOUNT_PATTERN)).toHaveLength(0);
}

it('acceptance check 8: after Food spending of 200, 250 and 300, Suggest sets the budget to 250', async () => {
  const services = await renderApp({
    async seed(stores) {
      await addAccount(stores);
      await addTransaction(stores, { date: '2026-10-20', amount: 200_00 });
      await addTransaction(stores, { date: '2026-11-20', amount: 250_00 });
      await addTransaction(stores, { date: '2026-12-20', amount: 300_00 });
    },
  });
  await openLink(services, 'budgets');

  await press('Suggest');
  await press('Set budgets');

  expect(screen.getByRole('button', { name: 'Food' })).toHaveTextContent(/\$0\.00 of \$250\.00/);
});

it('acceptance check 10: Privacy Mode masks every amount on Home and in the Ledger', async () => {
  await renderApp({ seed: startDemo });
  expect(screen.getAllByText(AMOUNT_PATTERN).length).toBeGreaterThan(5);

  await press('Hide amounts');
  expectOnlyMaskedAmounts();

  await press('Ledger', 'tab');
  await screen.findAllByText('Corner Market');
  expectOnlyMaskedAmounts();
});
