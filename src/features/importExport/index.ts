export { startExportListeners } from './export/exportListeners';
export { ExportSheet } from './export/ExportSheet';
export { type ImportExportRoutes, importExportScreens } from './routes';
