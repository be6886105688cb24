export const calendar = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
