export const KETTLE = { id: 'p1', title: 'Kettle', currentPrice: 100, currency: 'USD' };

export const KETTLE_ALERT = { productId: 'p1', targetPrice: 9000, isArmed: true };

export const PUSH_REGISTRATION = {
  platform: 'android',
  token: 'token-1',
  language: 'en',
  region: 'US',
  privacyMode: false,
};

export function createRow(overrides = {}) {
  return {
    targetId: 'card-1',
    targetType: 'card',
    event: 'payment',
    dueDate: '2027-01-15',
    fireAt: Date.now() - 1000,
    amountDue: { amount: 125_000, currency: 'USD' },
    ...overrides,
  };
}

export function createRowsForItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => createRow({ targetId: `item-${index}` }));
}

export function createUpload(rows, overrides = {}) {
  return { language: 'en', region: 'US', privacyMode: false, rows, ...overrides };
}
