import { act, screen } from '@testing-library/react-native';
import { buildFeedProduct, publishKettlePrices } from '@test/fixtures/deals';
import { fillField, flushUpdates, openLink, press, renderApp } from '@test/renderApp';

describe('deals', () => {
  it('acceptance check 11: in airplane mode, Deals shows the cached products under the offline banner', async () => {
    await renderApp({
      async seed(stores) {
        await publishKettlePrices(stores, 100);
        stores.services.server.failure = 'unreachable';
      },
    });

    await press('Deals', 'tab');

    expect(screen.getByRole('button', { name: /^Kettle · \$100\.00/ })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Deals are offline.*Updated 8:00 AM/);
  });

  it('acceptance check 12: a product at 100 with target 90 notifies when the feed price becomes 89', async () => {
    const services = await renderApp({ seed: (stores) => publishKettlePrices(stores, 100) });
    await openLink(services, 'product/p1');
    await press(/Target price/);
    await fillField('Alert me at', '90');
    await press('Save');

    services.server.setFeed({ products: [buildFeedProduct({ currentPrice: 89 })] });
    act(() => services.activity.emitForeground());
    await flushUpdates();

    expect(services.push.delivered.map(({ body }) => body)).toEqual([
      {
        title: 'Target reached',
        text: 'Kettle is now $89.00. Your target was $90.00.',
        channel: 'prices',
        url: 'duemap://product/p1',
      },
    ]);
  });
});
