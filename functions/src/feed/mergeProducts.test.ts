import { addDays } from '../dates';
import { mergeProducts } from './mergeProducts';

const FIRST_POINT = { date: '2025-01-02', price: 100 };
const KETTLE = {
  id: 'p1',
  title: 'Kettle',
  currentPrice: 100,
  currency: 'USD',
  history: [FIRST_POINT],
};
const PUBLISHED = { version: '1', asOfDate: '2025-02-01', products: [KETTLE] };

function merge(file, published = PUBLISHED) {
  return mergeProducts(published, { asOfDate: '2025-03-01', ...file });
}

function createProducts(count, history) {
  return Array.from({ length: count }, (_, index) => ({ ...KETTLE, id: `n${index}`, history }));
}

it('adds no point for an unchanged price', () => {
  expect(merge({ products: [KETTLE] })).toEqual([KETTLE]);
});

it('keeps every price of one day, in order', () => {
  const products = merge({ products: [{ ...KETTLE, currentPrice: 80 }] });

  const [{ history }] = merge({ products: [KETTLE] }, { ...PUBLISHED, products });

  expect(history.map(({ price }) => price)).toEqual([100, 80, 100]);
});

it('sorts earlier points of the file into the stored history', () => {
  const earlierPoint = { date: '2024-12-01', price: 120 };

  const [{ history }] = merge({ products: [{ ...KETTLE, history: [earlierPoint] }] });

  expect(history).toEqual([earlierPoint, FIRST_POINT]);
});

it('keeps the products that the file leaves out', () => {
  expect(merge({ products: [{ ...KETTLE, id: 'p2' }] }).map(({ id }) => id)).toEqual(['p1', 'p2']);
});

it('starts a new history for a product that is delisted and listed in one file', () => {
  const file = { delistedProductIds: ['p1'], products: [{ ...KETTLE, history: [] }] };

  expect(merge(file)[0].history).toEqual([{ date: '2025-03-01', price: 100 }]);
});

it('keeps only the last point of those older than 400 days', () => {
  const history = [{ date: '2024-12-01', price: 120 }];

  const [product] = merge({ asOfDate: '2026-06-01', products: [{ ...KETTLE, history }] });

  expect(product.history).toEqual([FIRST_POINT]);
});

it('refuses a date before the published one', () => {
  expect(() => merge({ asOfDate: '2025-01-31' })).toThrow('is before the published 2025-02-01');
});

it('refuses a 2,001st product', () => {
  expect(() => merge({ products: createProducts(2000, []) })).toThrow('the limit is 2000');
});

it('refuses a feed of more than 4 MB', () => {
  const history = Array.from({ length: 365 }, (_, index) => ({
    date: addDays('2024-03-01', index),
    price: 99.99,
  }));

  expect(() => merge({ products: createProducts(320, history) })).toThrow('the limit is 4000000');
});
