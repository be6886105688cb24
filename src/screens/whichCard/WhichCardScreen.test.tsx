import { screen } from '@testing-library/react-native';
import { addCard } from '@test/fixtures/cards';
import { fillField, openLink, press, renderApp } from '@test/renderApp';

async function openWhichCard(query = '') {
  const services = await renderApp({
    async seed(stores) {
      await addCard(stores, { cashBackRates: [{ categoryId: 'food', percent: 3 }] });
      await addCard(stores, { name: 'Northline Store', creditLimit: 1500_00 });
    },
  });
  await openLink(services, `WhichCard${query}`);
  return services;
}

it('lists a card that lacks the credit, with the reason', async () => {
  await openWhichCard();

  await fillField('Amount', '300');

  expect(screen.getByRole('button', { name: /Northline Store/ })).toHaveTextContent(
    /Only \$250\.00 available/,
  );
});

it('shows a card’s cash back in the chosen category', async () => {
  await openWhichCard('?amount=20000&categoryId=food');

  expect(screen.getByText('3% cash back: $6.00')).toBeOnTheScreen();
});

it('asks for an amount above zero', async () => {
  await openWhichCard();

  await fillField('Amount', '0');

  expect(screen.getByText(/Enter an amount above zero/)).toBeOnTheScreen();
});

it('records the purchase in the ledger under its note', async () => {
  const services = await openWhichCard('?amount=30000&note=Kettle');

  await press('Record $300.00 on Summit Visa');
  await openLink(services, 'ledger');

  expect(await screen.findByRole('button', { name: /^Kettle/ })).toBeOnTheScreen();
});
