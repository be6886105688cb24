export const budgets = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
