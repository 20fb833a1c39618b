import type { IconName } from '../../../components';
import type { EntryKind } from '../../../entries';
import { KIND_ICONS } from '../../logbook';

export function getMetricIcon(entryKind: EntryKind, metricKey = ''): IconName {
  if (metricKey === 'kcal') return 'flame-outline';
  if (metricKey === 'training_days') return 'calendar-outline';
  return metricKey.startsWith('cardio_') ? 'walk-outline' : KIND_ICONS[entryKind];
}
