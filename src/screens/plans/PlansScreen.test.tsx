import { screen } from '@testing-library/react-native';
import { openLink, press, renderApp } from '@test/renderApp';

it.each([
  ['cancelled', 'Cancelled. Your plan is unchanged.'],
  ['pending', /waiting for approval/],
  ['unavailable', /The store can’t be reached/],
] as const)('explains a purchase that ends as %s', async (failure, message) => {
  const services = await renderApp();
  services.billing.failure = failure;
  await openLink(services, 'Plans');

  await press('Choose Pro');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('buys the term that is selected', async () => {
  const services = await renderApp();
  await openLink(services, 'Plans');

  await press('Annual', 'radio');
  await press('Choose Max');

  expect(services.server.entitlement).toMatchObject({ tier: 'max', term: 'annual' });
});

it('offers no purchase while no store is connected', async () => {
  const services = await renderApp();
  services.billing.plans = [];

  await openLink(services, 'Plans');

  expect(screen.getByText('Upgrades aren’t available right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Choose/ })).toBeNull();
});

it('opens the form that a limit blocked once the purchase completes', async () => {
  const services = await renderApp();
  await openLink(services, 'Plans?reachedLimit=subscriptions');

  await press('Choose Pro');

  expect(screen.getByRole('heading', { name: 'New subscription' })).toBeOnTheScreen();
});
