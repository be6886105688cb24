export const ledger = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
