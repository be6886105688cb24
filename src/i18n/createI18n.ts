import { LANGUAGES, type Language } from '@duemap/contracts';
import { createInstance, type i18n as I18n } from 'i18next';
import { NAMESPACES } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}

export function createI18n(language: Language): I18n {
  const resources = Object.fromEntries(
    LANGUAGES.map((code) => [
      code,
      Object.fromEntries(Object.entries(NAMESPACES).map(([name, texts]) => [name, texts[code]])),
    ]),
  );
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
