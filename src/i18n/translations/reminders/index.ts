export const reminders = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
