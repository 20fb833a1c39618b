export {
  type ApiFailure,
  type ApiResult,
  getErrorCode,
  getErrorMessage,
  isApiFailure,
  isConnectionFailure,
} from './apiFailure';
export { UNCACHED } from './baseApi';
export * from './connectivitySlice';
export * from './generated';
export * from './hooks';
export * from './launchApp';
export * from './profileSlice';
export { runAuthorized } from './sendAuthorized';
export * from './sessionListeners';
export * from './sessionSlice';
export * from './sessionThunks';
export * from './uploadFile';
