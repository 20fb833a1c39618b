import type { IconName } from '../../../components';
import type { EntryKind } from '../../../entries';
import { t } from '../../../i18n';
import { addLocalDays, capitalizeFirst, formatPastDate, type LocalDate } from '../../../lib';

export const KIND_ICONS: Record<EntryKind, IconName> = {
  workout: 'barbell-outline',
  meal: 'restaurant-outline',
  weight: 'scale-outline',
  sleep: 'moon-outline',
  habit: 'leaf-outline',
  custom: 'resize-outline',
};

export const ENTRY_KINDS = Object.keys(KIND_ICONS) as EntryKind[];

export function formatDayName(localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) return t('common.today');
  return localDate === addLocalDays(today, -1) ? t('common.yesterday') : formatPastDate(localDate);
}

/** Returns the default label of a habit or metric key: "Cold shower" for `cold_shower`. */
export function formatKey(key: string): string {
  return capitalizeFirst(key.replaceAll('_', ' '));
}

export function normalizeKey(label: string): string {
  return label.trim().toLowerCase().replace(/\s+/g, '_');
}
