export const onboarding = { en: {}, tr: {}, de: {}, fr: {}, es: {}, ar: {} };
