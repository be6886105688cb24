export const decisions = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
