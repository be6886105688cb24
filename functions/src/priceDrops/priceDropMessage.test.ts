import { LANGUAGES } from '@duemap/contracts';
import { KETTLE, PUSH_REGISTRATION } from '../../test/support/fixtures';
import { createPriceDropMessage } from './priceDropMessage';

function createText(overrides) {
  const product = { ...KETTLE, currentPrice: 89 };
  return createPriceDropMessage(product, 9000, { ...PUSH_REGISTRATION, ...overrides }).text;
}

it.each(LANGUAGES)('names the price and then the target in %s', (language) => {
  expect(createText({ language })).toMatch(/89[.,]00.*90[.,]00/);
});

it.each(LANGUAGES)('masks both amounts under Privacy Mode in %s', (language) => {
  expect(createText({ language, privacyMode: true })).toMatch(/^\D*••••\D*••••\D*$/);
});
