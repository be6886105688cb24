export const account = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
