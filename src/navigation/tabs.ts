import type { ComponentType } from 'react';

import type { IconName } from '../components';
import { CoachScreen } from '../features/chat';
import { LogbookScreen } from '../features/logbook';
import { ProgressScreen, type ProgressTabParams } from '../features/progress';
import { TrainScreen } from '../features/training';

export type TabRoutes = {
  Coach: undefined;
  Logbook: undefined;
  Train: undefined;
  Progress: ProgressTabParams;
};

export const TAB_ICONS: Record<keyof TabRoutes, { default: IconName; selected: IconName }> = {
  Coach: { default: 'chatbubble-ellipses-outline', selected: 'chatbubble-ellipses' },
  Logbook: { default: 'book-outline', selected: 'book' },
  Train: { default: 'barbell-outline', selected: 'barbell' },
  Progress: { default: 'stats-chart-outline', selected: 'stats-chart' },
};

/** In display order. `chalkline://<name in lower case>` opens a tab. */
export const TABS: { name: keyof TabRoutes; component: ComponentType }[] = [
  { name: 'Coach', component: CoachScreen },
  { name: 'Logbook', component: LogbookScreen },
  { name: 'Train', component: TrainScreen },
  { name: 'Progress', component: ProgressScreen },
];
