export { CoachScreen } from './CoachScreen';
export { type ChatRoutes, chatScreens } from './routes';
export { startChatListeners } from './state/chatListeners';
export { composerSlice } from './state/composerSlice';
export { threadSlice } from './state/threadSlice';
