import { buildProduct } from '@test/fixtures/deals';
import { resolveExchangeRates } from '@/domain/exchangeRates';
import { listFeedQuotes } from './feedRates';
import type { Product } from './product';
import { EMPTY_PRODUCT_FILTER, filterProducts, sortProducts } from './productSearch';
import { applyWatchChoices } from './watch';

const kettle = buildProduct({ id: 'kettle', currentPrice: 90, category: 'kitchen' });
const lamp = buildProduct({
  id: 'lamp',
  title: 'Lamp',
  merchant: 'İSTANBUL Işık',
  currentPrice: 60,
});
const desk = buildProduct({ id: 'desk', title: 'Desk', currentPrice: 110 });
const euroChair = buildProduct({ id: 'euro', title: 'Chair', currency: 'EUR', currentPrice: 50 });
const liraRug = buildProduct({ id: 'lira', title: 'Rug', currency: 'TRY', currentPrice: 100 });
const PRODUCTS = [desk, kettle, liraRug, euroChair, lamp];

function listIds(products: Product[]) {
  return products.map(({ id }) => id);
}

describe('sortProducts', () => {
  const quotes = listFeedQuotes({
    version: '1',
    asOfDate: '2027-01-12',
    base: 'GBP',
    rates: { USD: 2, EUR: 1 },
  });
  const context = {
    rates: resolveExchangeRates('USD', quotes),
    watchesByProductId: new Map([
      [desk.id, applyWatchChoices(desk, undefined, { targetPrice: 10_000 }, 0)],
      [lamp.id, applyWatchChoices(lamp, undefined, { targetPrice: 5200 }, 0)],
    ]),
  };

  it.each([
    ['discount', ['lamp', 'kettle', 'desk'], ['euro', 'lira']],
    ['price', ['lamp', 'kettle', 'euro', 'desk'], ['lira']],
    ['target', ['desk', 'lamp'], ['euro', 'kettle', 'lira']],
  ] as const)('ranks by %s and sets the rest apart', (sort, rankedIds, remainingIds) => {
    const { ranked, remaining } = sortProducts(PRODUCTS, sort, context);

    expect([listIds(ranked), listIds(remaining)]).toEqual([rankedIds, remainingIds]);
  });
});

describe('filterProducts', () => {
  it.each([
    ['a merchant without case or diacritics', { query: 'istanbul isik' }, ['lamp']],
    ['words in any order', { query: ' isik lam ' }, ['lamp']],
    ['punctuation as text', { query: '.*' }, []],
    ['a category', { category: 'kitchen' }, ['kettle']],
    ['a low of that window or longer', { lowWindow: 30 }, ['kettle', 'euro', 'lamp']],
    ['no low of a shorter window', { lowWindow: 90 }, []],
    ['no feed product among own products', { isOwnOnly: true }, []],
  ] as const)('matches %s', (_title, filter, expectedIds) => {
    expect(listIds(filterProducts(PRODUCTS, { ...EMPTY_PRODUCT_FILTER, ...filter }))).toEqual(
      expectedIds,
    );
  });
});
