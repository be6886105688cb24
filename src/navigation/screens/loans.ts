export const LOAN_SCREENS = {};
