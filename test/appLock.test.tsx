import { act, screen } from '@testing-library/react-native';
import { flushUpdates, openLink, press, renderApp } from './renderApp';

const LOCK_TITLE = 'Duemap is locked';

function renderLockedApp(result = 'failed') {
  return renderApp({
    settings: { appLock: true },
    seed: async ({ services }) => (services.deviceLock.result = result),
  });
}

async function returnAfter(services, durationMs) {
  services.deviceLock.result = 'failed';
  act(() => services.activity.emitBackground());
  services.clock.advance(durationMs);
  act(() => services.activity.emitForeground());
  await flushUpdates();
}

describe('App Lock', () => {
  it('hides the app from screen readers at a cold start', async () => {
    await renderLockedApp();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('stays open after a short absence', async () => {
    const services = await renderLockedApp('success');

    await returnAfter(services, 30_000);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('covers an open sheet after a minute away', async () => {
    const services = await renderLockedApp('success');
    await press('More', 'tab');
    await press(/^Language/);

    await returnAfter(services, 60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Deutsch')).toBeNull();
  });

  it('opens a tapped notification only after unlocking', async () => {
    const services = await renderLockedApp();
    await openLink(services, 'Rates');
    expect(screen.queryByText('Exchange rates')).toBeNull();

    services.deviceLock.result = 'success';
    await press('Unlock');

    expect(screen.getByRole('heading', { name: 'Exchange rates' })).toBeOnTheScreen();
  });

  it('opens when the passcode has been removed', async () => {
    await renderLockedApp('unavailable');

    expect(
      screen.getByText('App Lock is off because this phone has no passcode.'),
    ).toBeOnTheScreen();
  });

  it('protects the app switcher once it is turned on', async () => {
    const services = await renderApp();
    await press('More', 'tab');

    await press(/^App Lock/, 'switch');

    expect(services.deviceLock.isSwitcherProtected).toBe(true);
  });

  it('stays on when authentication fails', async () => {
    const services = await renderLockedApp('success');
    await press('More', 'tab');
    services.deviceLock.result = 'failed';

    await press(/^App Lock/, 'switch');

    expect(screen.getByRole('switch', { name: /^App Lock/ })).toBeChecked();
  });

  it('is disabled, with the reason, on a device with no passcode', async () => {
    await renderApp({ seed: async ({ services }) => (services.deviceLock.result = 'unavailable') });

    await press('More', 'tab');

    expect(screen.getByRole('switch', { name: /Set a passcode/ })).toBeDisabled();
  });
});
