export const rewards = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
