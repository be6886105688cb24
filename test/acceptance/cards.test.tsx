import { screen } from '@testing-library/react-native';
import { addCard } from '@test/fixtures/cards';
import { fillField, openLink, press, renderApp, restartApp } from '@test/renderApp';

it('acceptance check 2: a card with limit 5,000 and balance 1,250 shows 3,750 available and 25%', async () => {
  await renderApp();
  await press('Debts', 'tab');
  await press('Add card');

  await fillField('Name', 'Summit Visa');
  await fillField('Credit limit', '5,000');
  await fillField('Balance', '1,250');
  await fillField('Statement day', '20');
  await fillField('Due day', '15');
  await press('Save');

  const tile = await screen.findByRole('button', { name: /Summit Visa/ });
  expect(tile).toHaveTextContent(/\$3,750\.00 available25% used/);
});

it.each([
  ['2028-02-10', 'Feb 29'],
  ['2029-02-10', 'Feb 28'],
  ['2027-02-10', 'Mar 1'],
])('acceptance check 3: due day 31 seen on %s is due %s', async (today, expectedDate) => {
  const services = await renderApp({
    today,
    seed: (stores) => addCard(stores, { statementDay: 5, dueDay: 31 }),
  });

  await openLink(services, 'debts');

  expect(await screen.findByText(`Due ${expectedDate}`)).toBeOnTheScreen();
});

it('acceptance check 4: an unpaid card that was due yesterday is overdue after opening the app', async () => {
  const services = await renderApp({
    seed: (stores) => addCard(stores, { id: 'summit', dueDay: 13 }),
  });
  services.clock.setDate('2027-01-14');

  await restartApp(services);
  await openLink(services, 'card/summit');

  expect(await screen.findByRole('radio', { name: 'Overdue' })).toBeChecked();
});
