export const loans = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
