import { evaluateFavoriteAlert, evaluateTargetAlert } from './priceAlerts';

function listNotifiedPrices(evaluate, initialState, prices) {
  let state = initialState;
  return prices.filter((price) => {
    state = { ...state, ...evaluate({ ...state, price }) };
    return state.shouldNotify;
  });
}

it.each([
  [[91], []],
  [[90], [90]],
  [[89, 85, 90], [89]],
  [
    [89, 91, 88],
    [89, 88],
  ],
])('with a target of 90, over %j notifies at %j', (prices, expected) => {
  const state = { targetPrice: 90, isArmed: true };

  expect(listNotifiedPrices(evaluateTargetAlert, state, prices)).toEqual(expected);
});

it.each([
  [[96], []],
  [[95, 95], [95]],
  [[97, 94], [94]],
  [[120, 114], [114]],
  [
    [95, 91, 90],
    [95, 90],
  ],
])('for a favorite at 100, over %j notifies at %j', (prices, expected) => {
  const state = { referencePrice: 100 };

  expect(listNotifiedPrices(evaluateFavoriteAlert, state, prices)).toEqual(expected);
});
