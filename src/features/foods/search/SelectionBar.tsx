import {
  Button,
  Column,
  MetricValue,
  RiseIn,
  Row,
  SummaryCard,
  useIsNarrowWindow,
} from '../../../components';
import type { Meal } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, joinDetails } from '../../../lib';
import { formatProtein } from '../meals/formatting';

export function SelectionBar({ meal, onReview }: { meal: Meal; onReview: () => void }) {
  const itemCount = t('foods.add.itemCount', { count: meal.items.length });
  const isNarrow = useIsNarrowWindow();
  return (
    <RiseIn>
      <SummaryCard>
        <Row>
          <Column fill accessible aria-live="polite">
            <MetricValue
              value={formatNumber(meal.kcal, 0)}
              unit={t('foods.kcal')}
              label={joinDetails(itemCount, formatProtein(meal.proteinG))}
            />
          </Column>
          <Button
            size="small"
            label={t(isNarrow ? 'foods.add.reviewShort' : 'foods.add.review')}
            onPress={onReview}
          />
        </Row>
      </SummaryCard>
    </RiseIn>
  );
}
