import { ImportJobScreen } from './job/ImportJobScreen';
import { ImportScreen } from './picker/ImportScreen';
import type { ScreenList } from '../../navigation/types';

export type ImportExportRoutes = {
  Import: undefined;
  ImportJob: { importId: string };
};

export const importExportScreens = {
  Import: { component: ImportScreen },
  ImportJob: { component: ImportJobScreen },
} satisfies ScreenList<ImportExportRoutes>;
