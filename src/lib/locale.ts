import { getCalendars, getLocales } from 'expo-localization';

export function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

/** Returns the device's current IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
