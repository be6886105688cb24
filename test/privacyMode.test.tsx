import { screen } from '@testing-library/react-native';
import { FEATURE_SCREENS } from '@/navigation/screens';
import { startDemo } from '@/stores/demo/demoActions';
import { getDemoRouteLinks, TAB_LINKS } from './fixtures/routeLinks';
import { createFakeFeed } from './fixtures/seedFeed';
import { TEST_TODAY } from './createTestServices';
import { openLink, press, renderApp } from './renderApp';

/** A currency symbol beside a digit, or a number with cents that is no percentage or exchange rate. */
const AMOUNT = /([$€£₺]|AED)\s?\d|\d\.\d\d(?![\d%]| ?USD)/;
const PERCENTAGE_FIELD = /APR|rate/i;
const TEXT_PROPS = ['value', 'aria-label', 'accessibilityLabel', 'accessibilityHint', 'content'];

function listTexts(node): string[] {
  if (typeof node === 'string') return [node];
  const { props } = node;
  if (node.type === 'TextInput' && PERCENTAGE_FIELD.test(props['aria-label'])) return [];
  const ownTexts = [
    ...TEXT_PROPS.map((name) => props[name]),
    props['aria-valuetext'],
    props.accessibilityValue?.text,
  ];
  const childTexts = (node.children ?? []).flatMap(listTexts);
  return [
    ...ownTexts.filter((text) => typeof text === 'string'),
    ...(node.type === 'Text' ? [childTexts.join('')] : childTexts),
  ];
}

function findAmounts(): string[] {
  return [screen.toJSON()]
    .flat()
    .flatMap(listTexts)
    .filter((text) => AMOUNT.test(text));
}

async function renderDemo(privacyMode: boolean) {
  let routeLinks;
  const services = await renderApp({
    settings: { privacyMode },
    async seed(stores) {
      stores.services.server.setFeed(createFakeFeed(TEST_TODAY));
      // The store's list prices are not the user's figures, and must show before a purchase.
      stores.services.billing.plans = [];
      await startDemo(stores);
      routeLinks = await getDemoRouteLinks(stores);
    },
  });
  return { services, routeLinks };
}

describe('Privacy Mode', () => {
  it('is off by default, and the search below finds the amounts', async () => {
    await renderDemo(false);

    expect(findAmounts()).toContain('$1,250.00');
  });

  it('leaves no amount on any tab', async () => {
    const { services } = await renderDemo(true);

    for (const link of TAB_LINKS) {
      await openLink(services, link);

      expect({ link, amounts: findAmounts() }).toEqual({ link, amounts: [] });
    }
  });

  it('leaves no amount on any pushed screen', async () => {
    const { services, routeLinks } = await renderDemo(true);

    for (const route of Object.keys(FEATURE_SCREENS)) {
      await openLink(services, routeLinks[route]);

      expect(screen.queryByText('This is no longer here')).toBeNull();
      expect({ route, amounts: findAmounts() }).toEqual({ route, amounts: [] });
      await press('Back');
    }
  });
});
