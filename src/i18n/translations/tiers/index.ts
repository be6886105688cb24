export const tiers = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
