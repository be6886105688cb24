export const payoff = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
