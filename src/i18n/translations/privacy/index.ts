export const privacy = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
