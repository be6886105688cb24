import { screen } from '@testing-library/react-native';
import { addCard } from '@test/fixtures/cards';
import { addAccount } from '@test/fixtures/ledger';
import { renderApp } from '@test/renderApp';

it('warns on Home when a payment account has no exchange rate', async () => {
  await renderApp({
    async seed(stores) {
      stores.services.server.failure = 'unreachable';
      await addCard(stores, { paymentAccountId: await addAccount(stores, { currency: 'GBP' }) });
    },
  });

  expect(screen.getByText(/Summit Visa cannot be taken from Checking/)).toBeOnTheScreen();
});
