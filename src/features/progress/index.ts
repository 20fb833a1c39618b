export { startProgressListeners } from './progressListeners';
export { ProgressScreen, type ProgressTabParams } from './ProgressScreen';
export { progressScreens, type ProgressRoutes } from './routes';
