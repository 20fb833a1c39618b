export { PlanSummaryCard } from './PlanSummaryCard';
export { type BillingRoutes, billingScreens } from './routes';
export { useTodayUsage } from './useTodayUsage';
