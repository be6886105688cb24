import { normalizeSearchText } from './searchText';

it.each([
  ['İSTANBUL', 'istanbul'],
  ['Işık', 'isik'],
  ['Straße', 'strasse'],
  ['Crème Brûlée', 'creme brulee'],
  ['Año', 'ano'],
  ['إِيجَار', 'ايجار'],
])('matches %s with %s', (text, query) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(query));
});
