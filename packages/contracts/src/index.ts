export * from './account';
export * from './api';
export * from './feed';
export * from './priceAlerts';
export * from './reminderRows';
export * from './tiers';
export * from './values';
