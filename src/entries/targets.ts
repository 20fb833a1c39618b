import type { Goal } from '../api';
import type { NutrientTotals } from './nutrients';

const DEFAULT_FAT_SHARE = 0.27;
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

export type NutrientTargets = Partial<NutrientTotals>;

type GoalTarget = Pick<Goal, 'active' | 'metric' | 'period' | 'target'>;

export function findTarget(
  goals: readonly GoalTarget[],
  metric: string,
  period: Goal['period'],
): number | undefined {
  return goals.find((goal) => goal.active && goal.metric === metric && goal.period === period)
    ?.target;
}

/** Without goals of their own, fat gets a fixed share of the calorie target and carbs the rest. */
export function getNutrientTargets(goals: readonly GoalTarget[]): NutrientTargets {
  const [kcal, proteinG, carbsG, ownFatG] = ['kcal', 'protein_g', 'carbs_g', 'fat_g'].map(
    (metric) => findTarget(goals, metric, 'day'),
  );
  if (kcal === undefined) return { proteinG, carbsG, fatG: ownFatG };

  const fatG = ownFatG ?? Math.round((kcal * DEFAULT_FAT_SHARE) / KCAL_PER_GRAM.fat);
  const carbsKcal = kcal - fatG * KCAL_PER_GRAM.fat - (proteinG ?? 0) * KCAL_PER_GRAM.protein;
  const remainingCarbsG = Math.max(0, Math.round(carbsKcal / KCAL_PER_GRAM.carbs));
  return { kcal, proteinG, carbsG: carbsG ?? remainingCarbsG, fatG };
}
