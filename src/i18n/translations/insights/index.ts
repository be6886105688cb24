export const insights = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
