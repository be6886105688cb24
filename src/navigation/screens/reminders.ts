export const REMINDER_SCREENS = {};
