import { screen } from '@testing-library/react-native';
import { buildLoanInput } from '@test/fixtures/loans';
import { renderApp } from '@test/renderApp';
import { saveLoan } from '@/stores/loans/loanActions';

it('shows no overdue total while a rate is missing, since it would understate the debt', async () => {
  await renderApp({
    async seed(stores) {
      stores.services.server.failure = 'unreachable';
      await saveLoan(stores, buildLoanInput({ currency: 'GBP', nextDueDate: '2026-09-15' }));
    },
  });

  expect(screen.getByRole('button', { name: /4 overdue payments/ })).not.toHaveTextContent(/\$/);
});
