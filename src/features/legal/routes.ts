import type { DocumentName } from './documents';
import { LegalScreen } from './LegalScreen';
import type { ScreenList } from '../../navigation/types';

// One name for both stacks would keep the screen open, with no way back, when a session ends.
export type LegalRoutes = Record<'Legal' | 'SignInLegal', { documentName: DocumentName }>;

export const legalScreens = {
  Legal: { component: LegalScreen },
} satisfies ScreenList<Pick<LegalRoutes, 'Legal'>>;

export const signInLegalScreens = {
  SignInLegal: { component: LegalScreen },
} satisfies ScreenList<Pick<LegalRoutes, 'SignInLegal'>>;
