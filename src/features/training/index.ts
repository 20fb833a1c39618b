export { ActiveWorkoutBar } from './ActiveWorkoutBar';
export { ExerciseTargetCard } from './plans/ExerciseTargetCard';
export { WorkoutPlanCard } from './plans/WorkoutPlanCard';
export { type TrainingRoutes, trainingScreens } from './routes';
export { TrainScreen } from './train/TrainScreen';
export { startTrainingListeners } from './trainingListeners';
export { trainingSlice } from './trainingSlice';
