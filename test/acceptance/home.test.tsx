import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { addCard } from '@test/fixtures/cards';
import { press, renderApp } from '@test/renderApp';
import { startDemo } from '@/stores/demo/demoActions';

describe('Home', () => {
  it('acceptance check 1: a fresh install started empty shows no cards and zero totals', async () => {
    await renderApp({ settings: null });

    await press('Get started');
    await press('Start empty');

    expect(screen.getByText('No cards yet')).toBeOnTheScreen();
    expect(screen.getAllByText('$0.00')).toHaveLength(2);
    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  it('acceptance check 9: Clear demo leaves only the real card', async () => {
    await renderApp({
      async seed(stores) {
        await startDemo(stores);
        await addCard(stores, { name: 'My real card' });
      },
    });

    await press('Clear demo');
    await press('Debts', 'tab');

    expect(screen.getAllByRole('button', { name: /% used/ })).toEqual([
      screen.getByRole('button', { name: /My real card/ }),
    ]);
  });

  it('starts the demo from the first run', async () => {
    await renderApp({ settings: null });

    await press('Get started');
    await press('Try demo');

    expect(await screen.findByText('You are looking at sample data.')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it("returns to the welcome page on Android's back button", async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp({ settings: null });
      await press('Get started');

      const [, handleBack] = addListener.mock.lastCall;
      act(() => handleBack());

      expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    });
  }

  it('preselects the language, region and currency of the device', async () => {
    const deviceLocales = [{ languageCode: 'tr', regionCode: 'TR' }];
    await renderApp({
      settings: null,
      seed: async ({ services }) => (services.deviceLocales = deviceLocales),
    });

    await press('Başla');

    expect(screen.getAllByText(/^(Türkçe|Türkiye|TRY)$/)).toHaveLength(3);
  });

  it('names the currency that the totals leave out', async () => {
    await renderApp({ seed: (stores) => addCard(stores, { currency: 'EUR' }) });

    expect(screen.getByText('Totals leave out EUR: no exchange rate yet.')).toBeOnTheScreen();
  });

  it('turns the card stack', async () => {
    await renderApp({
      async seed(stores) {
        await addCard(stores, { name: 'First' });
        await addCard(stores, { name: 'Second' });
      },
    });

    await press('Next card');

    expect(screen.getByRole('button', { name: /% used/ })).toHaveTextContent(/Second/);
  });
});
