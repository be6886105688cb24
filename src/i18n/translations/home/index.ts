export const home = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
