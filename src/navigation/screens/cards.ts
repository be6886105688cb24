export const CARD_SCREENS = {};
