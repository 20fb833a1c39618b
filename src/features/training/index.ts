export { ActiveWorkoutBar } from './ActiveWorkoutBar';
export { WorkoutPlanCard } from './plans/WorkoutPlanCard';
export { type TrainingRoutes, trainingScreens } from './routes';
export { NextPlanChip } from './train/NextPlanChip';
export { TrainScreen } from './train/TrainScreen';
export { useTrainingWeek } from './train/WeekCard';
export { startTrainingListeners } from './trainingListeners';
export { trainingSlice } from './trainingSlice';
