import { joinLabels, joinNames } from './joinLabels';

it('skips empty labels', () => {
  expect(joinLabels(['Sample', false, '', null, 'Brightcart'])).toBe('Sample · Brightcart');
});

it.each([
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B, C'],
  [['A', 'B', 'C', 'D', 'E'], 'A, B, C +2'],
])('joins the names %j as "%s"', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});
