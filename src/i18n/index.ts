// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import * as zh from './zh';

export type Language = 'en' | 'zh';

/** Each language is named in itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文' };

/** Texts that are looked up by an identifier from the API. Any area can declare them; they are merged. */
interface ApiTexts {
  errors?: Record<string, string>;
  notificationKinds?: Record<string, { title: string; body: string }>;
  auditActions?: Record<string, string>;
}

function buildTranslation(areas: typeof en) {
  const mergeSection = (name: keyof ApiTexts): object =>
    Object.assign({}, ...Object.values(areas).map(area => (area as ApiTexts)[name]));
  return {
    ...areas,
    errors: mergeSection('errors'),
    notificationKinds: mergeSection('notificationKinds'),
    auditActions: mergeSection('auditActions'),
  };
}

export const resources = {
  en: { translation: buildTranslation(en) },
  zh: { translation: buildTranslation(zh) },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(preference: Language | null, phoneLocale: string): Language {
  return preference ?? (phoneLocale.startsWith('zh') ? 'zh' : 'en');
}

export function getCurrentLanguage(): Language {
  return i18next.language === 'zh' ? 'zh' : 'en';
}

export async function initializeI18n(language: Language): Promise<void> {
  // React Native renders strings as text, so interpolated values need no HTML escaping.
  await i18next
    .use(initReactI18next)
    .init({ resources, lng: language, interpolation: { escapeValue: false } });
}
