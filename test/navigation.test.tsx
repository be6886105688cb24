import { screen } from '@testing-library/react-native';
import { openLink, press, renderApp } from './renderApp';

describe('navigation', () => {
  it('opens a tab from the tab bar', async () => {
    await renderApp();

    await press('More', 'tab');

    expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
  });

  it('opens the screen that a notification links to', async () => {
    const services = await renderApp();

    await openLink(services, 'ledger');

    expect(screen.getByRole('heading', { name: 'Ledger' })).toBeOnTheScreen();
  });
});
