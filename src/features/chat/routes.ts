import { UserFactsScreen } from './facts/UserFactsScreen';
import type { ScreenList } from '../../navigation/types';

export type ChatRoutes = { UserFacts: undefined };

export const chatScreens = {
  UserFacts: { component: UserFactsScreen },
} satisfies ScreenList<ChatRoutes>;
