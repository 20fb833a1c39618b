import { getCalendars, getLocales } from 'expo-localization';

import type { WeightUnit } from './units';

export function getLanguageTag(): string {
  return getLocales()[0].languageTag;
}

/** Returns the device's current IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns the weight unit that is customary in the device's region. */
export function getRegionWeightUnit(): WeightUnit {
  return getLocales()[0].regionCode === 'US' ? 'lb' : 'kg';
}
