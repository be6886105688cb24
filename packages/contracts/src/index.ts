export * from './tiers';
export * from './values';
