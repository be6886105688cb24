export const settings = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
