export const debts = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
