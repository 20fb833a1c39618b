import type { IconName } from '../../components';
import type { legal } from '../../i18n/en/legal';

export type DocumentName = keyof typeof legal.titles;

export interface DocumentSection {
  key: keyof typeof legal.sections;
  icon: IconName;
  /** An HTTPS address, without its scheme. */
  website?: string;
}

export const SECTIONS_BY_DOCUMENT: Record<DocumentName, DocumentSection[]> = {
  privacy: [
    { key: 'storedData', icon: 'server-outline' },
    { key: 'llm', icon: 'sparkles-outline' },
    { key: 'media', icon: 'camera-outline' },
    { key: 'otherServices', icon: 'card-outline' },
    { key: 'crashReports', icon: 'bug-outline' },
    { key: 'control', icon: 'toggle-outline' },
  ],
  terms: [
    { key: 'health', icon: 'heart-outline' },
    { key: 'estimates', icon: 'calculator-outline' },
    { key: 'content', icon: 'book-outline' },
    { key: 'subscriptions', icon: 'card-outline' },
    { key: 'leaving', icon: 'exit-outline' },
  ],
  credits: [
    { key: 'openFoodFacts', icon: 'barcode-outline', website: 'world.openfoodfacts.org' },
    { key: 'usda', icon: 'nutrition-outline', website: 'fdc.nal.usda.gov' },
    { key: 'exercises', icon: 'barbell-outline', website: 'github.com/yuhonas/free-exercise-db' },
    { key: 'design', icon: 'text-outline' },
  ],
};
