export { GOAL_ICONS } from './GoalStep';
export { GOAL_TYPES } from './onboardingSchema';
export { onboardingScreens, type OnboardingRoutes } from './routes';
