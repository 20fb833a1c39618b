import type { ImportJob } from '../../api';
import type { IconName } from '../../components';

export type ImportFormat = ImportJob['format'];

export const FORMAT_ICONS: Record<ImportFormat, IconName> = {
  strong: 'barbell-outline',
  hevy: 'barbell-outline',
  fitnotes: 'clipboard-outline',
  myfitnesspal: 'restaurant-outline',
  cronometer: 'nutrition-outline',
  weight_csv: 'scale-outline',
  chalkline: 'archive-outline',
};

export const IMPORT_FORMATS = Object.keys(FORMAT_ICONS) as ImportFormat[];
