import { feedProductSchema, productFeedSchema, toMinorUnits } from './feed';

const KETTLE = {
  id: 'p1',
  title: 'Kettle',
  currentPrice: 89,
  currency: 'USD',
  history: [{ date: '2025-01-02', price: 100 }],
};

function parseProducts(products) {
  return productFeedSchema.safeParse({ version: '1', asOfDate: '2025-03-01', products }).data
    ?.products;
}

it('accepts a product with no optional field', () => {
  expect(feedProductSchema.parse(KETTLE)).toEqual(KETTLE);
});

it.each([
  'http://example.com',
  'javascript:alert(1)',
  'duemap://plans',
  'https://shop.example@other.example/',
])('refuses the link %s', (url) => {
  expect(feedProductSchema.safeParse({ ...KETTLE, url }).success).toBe(false);
});

it('keeps the valid products beside an invalid one', () => {
  expect(parseProducts([null, KETTLE, { ...KETTLE, currency: 'BRL' }])).toEqual([KETTLE]);
});

it('refuses a feed in which no product is valid', () => {
  expect(parseProducts([{ id: 'p1' }])).toBeUndefined();
});

it('accepts an empty feed', () => {
  expect(parseProducts([])).toEqual([]);
});

it.each([
  [89, 8900],
  [19.99, 1999],
  [1.005, 101],
  [999_999_999.99, 99_999_999_999],
])('converts the price %d to %i minor units', (price, expected) => {
  expect(toMinorUnits(price)).toBe(expected);
});
