export const DEAL_SCREENS = {};
