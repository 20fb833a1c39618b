import type { ComponentType } from 'react';

import type { IconName } from '../components';
import { CoachScreen } from '../features/chat';
import { LogbookScreen } from '../features/logbook';
import { ProgressScreen, type ProgressTabParams } from '../features/progress';
import { TrainScreen } from '../features/training';

export type TabRoutes = {
  Coach: { draft?: string; messageId?: string } | undefined;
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

interface Tab {
  name: keyof TabRoutes;
  component: ComponentType;
  /** The path of the `chalkline://` link that opens the tab. `alias` lists further paths. */
  path: string | { path: string; alias: string[] };
}

/** In display order. */
export const TABS: Tab[] = [
  {
    name: 'Coach',
    component: CoachScreen,
    path: { path: 'coach/:draft?', alias: ['messages/:messageId'] },
  },
  { name: 'Logbook', component: LogbookScreen, path: 'logbook' },
  { name: 'Train', component: TrainScreen, path: 'train' },
  { name: 'Progress', component: ProgressScreen, path: 'progress' },
];
