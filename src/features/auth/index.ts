export { authScreens, type AuthRoutes } from './routes';
