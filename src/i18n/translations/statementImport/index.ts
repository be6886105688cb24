export const statementImport = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
