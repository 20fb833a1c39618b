import { getNutrientTargets } from './targets';

function buildGoals(targets: Record<string, number>, active = true) {
  return Object.entries(targets).map(([metric, target]) => ({
    metric,
    target,
    active,
    period: 'day' as const,
  }));
}

test.each([
  [
    { kcal: 2_300, protein_g: 160 },
    { kcal: 2_300, proteinG: 160, fatG: 69, carbsG: 260 },
  ],
  [
    { kcal: 2_000, fat_g: 100 },
    { kcal: 2_000, fatG: 100, carbsG: 275 },
  ],
  [
    { kcal: 1_200, protein_g: 300 },
    { kcal: 1_200, proteinG: 300, fatG: 36, carbsG: 0 },
  ],
  [{ protein_g: 160 }, { proteinG: 160 }],
])('derives the nutrient targets of the goals %j', (targets, expected) => {
  expect(getNutrientTargets(buildGoals(targets))).toEqual(expected);
});

test('ignores a paused goal', () => {
  expect(getNutrientTargets(buildGoals({ kcal: 2_300 }, false))).toEqual({});
});
