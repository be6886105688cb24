import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import type { TestServices } from '@test/createTestServices';
import type { TestStores } from '@test/createTestStores';
import {
  buildFeedOffer,
  buildFeedProduct,
  buildHistory,
  publishKettlePrices,
  publishProducts,
  watchProduct,
} from '@test/fixtures/deals';
import { fillField, flushUpdates, openLink, press, renderApp } from '@test/renderApp';

async function openDeals(path: string, seed?: (stores: TestStores) => Promise<unknown>) {
  const services = await renderApp({ seed });
  await openLink(services, path);
  return services;
}

async function goOffline({ services }: TestStores) {
  services.server.failure = 'unreachable';
}

async function resumeApp(services: TestServices) {
  act(() => services.activity.emitForeground());
  await flushUpdates();
}

describe('the offline banner', () => {
  it('stays off other tabs for a user who has never had a feed', async () => {
    await renderApp({ seed: goOffline });

    expect(screen.queryByText('Deals are offline')).toBeNull();
  });

  it('holds the only Retry when there is no cache', async () => {
    await openDeals('deals', goOffline);

    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
  });

  it('returns after a dismissal only on Deals', async () => {
    const services = await renderApp({ seed: (stores) => publishKettlePrices(stores, 100) });
    services.server.failure = 'timeout';
    await resumeApp(services);
    await press('Dismiss offline notice');

    await resumeApp(services);
    expect(screen.queryByText('Deals are offline')).toBeNull();

    await press('Deals', 'tab');
    expect(screen.getByText('Deals are offline')).toBeOnTheScreen();
  });
});

describe('the Deals tab', () => {
  it('loads the products on Retry when there is no cache', async () => {
    const { server } = await openDeals('deals', goOffline);
    await press('Dismiss offline notice');
    server.failure = null;
    server.setFeed({ products: [buildFeedProduct()] });

    await press('Retry');

    expect(screen.getByText('Kettle')).toBeOnTheScreen();
  });

  it('scrolls to the top when its tab is pressed again', async () => {
    await openDeals('deals');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await press('Deals', 'tab');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  });

  it('narrows the products as the user types', async () => {
    const products = [buildFeedProduct(), buildFeedProduct({ id: 'p2', title: 'Café press' })];
    await openDeals('deals', (stores) => publishProducts(stores, products));

    await fillField('Search products or stores', 'cafe');

    expect(screen.getByText('Café press')).toBeOnTheScreen();
    expect(screen.queryByText('Kettle')).toBeNull();
  });

  it('keeps the search across a visit to another segment', async () => {
    await openDeals('deals');
    await fillField('Search products or stores', 'cafe');

    await press('Offers', 'radio');
    await press('Products', 'radio');

    expect(screen.getByLabelText('Search products or stores')).toHaveDisplayValue('cafe');
  });

  it('keeps a delisted favorite in Saved, labelled', async () => {
    await openDeals('deals?segment=saved', async (stores) => {
      await publishKettlePrices(stores, 100);
      await watchProduct(stores, 'p1', { isFavorite: true });
      await publishProducts(stores, []);
    });

    expect(screen.getByRole('button', { name: /^Kettle.*No longer listed/ })).toBeOnTheScreen();
  });

  it('gathers a starred offer in Saved', async () => {
    await openDeals('deals?segment=offers', async ({ services }) =>
      services.server.setFeed({ offers: [buildFeedOffer()] }),
    );

    await press('Save 5% back');
    await press('Saved', 'radio');

    expect(screen.getByText('5% back')).toBeOnTheScreen();
  });

  it('says what leaves the phone before it registers with the server', async () => {
    const { server } = await openDeals('deals?segment=saved');

    await press(/Alert me when the app is closed/, 'switch');
    expect(screen.getByText(/sends its server your target prices/)).toBeOnTheScreen();
    expect(server.session).toBeNull();

    await press('Turn on');
    expect(server.pushRegistration).toMatchObject({ token: 'dev-push-token' });
  });
});

describe('product detail', () => {
  it('warns about a price that was raised before its sale', async () => {
    // prettier-ignore
    const history = buildHistory([[90, 100], [20, 130], [5, 100]]);

    await openDeals('product/p1', (stores) =>
      publishProducts(stores, [buildFeedProduct({ history })]),
    );

    expect(
      screen.getByText(/The drop from \$130\.00 on Jan 7 only undid a rise/),
    ).toBeOnTheScreen();
  });

  it('says on the spot that a target is already met', async () => {
    await openDeals('product/p1', (stores) => publishKettlePrices(stores, 100));
    await press(/Target price/);

    await fillField('Alert me at', '120');

    expect(screen.getByText('Already met: the price is $100.00 now.')).toBeOnTheScreen();
  });

  it('opens for a new own product, with its short history labelled', async () => {
    await openDeals('ProductForm');
    await fillField('Name', 'Coffee beans');
    await fillField('Price', '14,99');

    await press('Save');

    expect(await screen.findAllByText('Now · 1 day tracked')).toHaveLength(4);
  });
});
