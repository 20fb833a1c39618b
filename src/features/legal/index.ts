export { type LegalRoutes, legalScreens, signInLegalScreens } from './routes';
