export { onboardingScreens, type OnboardingRoutes } from './routes';
