export const INSIGHT_SCREENS = {};
