export const DECISION_SCREENS = {};
