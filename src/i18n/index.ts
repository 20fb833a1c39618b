import { I18n } from 'i18n-js';

import { en } from './en';
import { getLanguageTag } from '../lib/locale';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Strings[Key]>}`;
}[keyof Strings & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n(
  { en },
  { locale: getLanguageTag(), defaultLocale: 'en', enableFallback: true },
);

/** Translates `key`. `values` fills `%{name}` placeholders; `values.count` selects the plural. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
