export const cards = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
