import { screen } from '@testing-library/react-native';
import { addCard } from '@test/fixtures/cards';
import { addAccount } from '@test/fixtures/ledger';
import { openLink, renderApp } from '@test/renderApp';

/** Renders the app with a dollar card that is paid from an account in pounds, and no rate. */
function renderWithoutRate() {
  return renderApp({
    async seed(stores) {
      stores.services.server.failure = 'unreachable';
      await addCard(stores, { paymentAccountId: await addAccount(stores, { currency: 'GBP' }) });
    },
  });
}

describe('a payment account', () => {
  it.each(['CardForm', 'LoanForm?kind=installment'])('is preselected in %s', async (link) => {
    const services = await renderWithoutRate();

    await openLink(services, link);

    expect(screen.getByRole('button', { name: /Paid from/ })).toHaveTextContent(/Checking/);
  });

  it('with no exchange rate is named on Home', async () => {
    await renderWithoutRate();

    expect(screen.getByText(/Summit Visa cannot be taken from Checking/)).toBeOnTheScreen();
  });

  it('with no exchange rate is named in the form', async () => {
    const services = await renderWithoutRate();

    await openLink(services, 'CardForm');

    expect(screen.getByText(/Checking needs an exchange rate/)).toBeOnTheScreen();
  });
});
