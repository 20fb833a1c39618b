export { ChartCard } from './cards/ChartCard';
export { DashboardCard } from './cards/DashboardCard';
export { EvidenceCard } from './cards/EvidenceCard';
export { GoalCard } from './cards/GoalCard';
export { homeScreenSlice } from './homeScreen/homeScreenSlice';
export { refreshHomeWidgets, startHomeScreenListeners } from './homeScreen/homeScreenSync';
export { startProgressListeners } from './progressListeners';
export { ProgressScreen, type ProgressTabParams } from './ProgressScreen';
export { progressScreens, type ProgressRoutes } from './routes';
