export * from './accountBuilders';
export { backend, storeEntries } from './backend';
export * from './entryBuilders';
export * from './http';
// Testing Library registers its cleanup on import, so the app unmounts before its store stops.
export * from './renderApp';
export * from './launchStore';
export * from './server';
