export { entryDraftSaved } from './editor/entryDraftSaved';
export { type LogbookRoutes, logbookScreens } from './routes';
