export const deals = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
