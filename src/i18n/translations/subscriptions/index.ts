export const subscriptions = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
