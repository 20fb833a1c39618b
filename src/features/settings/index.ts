export { type SettingsRoutes, settingsScreens } from './routes';
