import { parseFeedFile } from './feedFile';

const TODAY = '2025-03-01';
const KETTLE = { id: 'p1', title: 'Kettle', currentPrice: 89, currency: 'USD' };
const OFFER = { id: 'o1', region: 'US', merchant: 'Greenbasket', title: '5% back' };

function findProblemPositions(file) {
  try {
    parseFeedFile(file, TODAY);
    return [];
  } catch (error) {
    return error.problems.map((problem) => problem.split(':')[0]);
  }
}

it('dates a file today by default', () => {
  expect(parseFeedFile({}, TODAY).asOfDate).toBe(TODAY);
});

it.each([
  ['file', []],
  ['asOfDate', { asOfDate: '2025-03-02' }],
  ['products[1].id', { products: [KETTLE, KETTLE] }],
  ['products[0]', { products: [{ ...KETTLE, imageURL: 'https://example.com/a.png' }] }],
  ['products[0].url', { products: [{ ...KETTLE, url: 'http://example.com' }] }],
  [
    'products[0].history[0].date',
    { products: [{ ...KETTLE, history: [{ date: '2025-03-02', price: 1 }] }] },
  ],
  [
    'products[0].history[0].price',
    { products: [{ ...KETTLE, history: [{ date: TODAY, price: 0 }] }] },
  ],
  ['offers[0].expires', { offers: [{ ...OFFER, expires: '2025-02-30' }] }],
  [
    'offers',
    { offers: Array.from({ length: 201 }, (_, index) => ({ ...OFFER, id: `o${index}` })) },
  ],
  ['rates.rates.EUR', { rates: { base: 'USD', rates: { EUR: 0 } } }],
])('reports a problem at %s', (position, file) => {
  expect(findProblemPositions(file)).toEqual([position]);
});

it('reports every bad entry at once', () => {
  const file = {
    products: [{ ...KETTLE, title: '' }],
    offers: [OFFER, { ...OFFER, region: 'BR' }],
  };

  expect(findProblemPositions(file)).toEqual(['products[0].title', 'offers[1].region']);
});
