import { selectAssignments } from './homeScreenSlice';
import { EmptyState, StackScreen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { ChartDetail } from '../charts/ChartScreen';

/** Opened by a tap on a home screen widget. */
export function SlotChartScreen({ navigation, route }: ScreenProps<'SlotChart'>) {
  const widget = useAppSelector(selectAssignments)[route.params.slot]?.widget;
  if (widget) return <ChartDetail key={widget.id} initialConfig={widget} />;

  return (
    <StackScreen title={t('progress.chart.title')}>
      <EmptyState
        icon="stats-chart-outline"
        title={t('widgets.unassigned.title')}
        message={t('widgets.unassigned.message')}
        action={{
          label: t('widgets.unassigned.action'),
          onPress: () =>
            navigation.popTo('Tabs', { screen: 'Progress', params: { section: 'dashboards' } }),
        }}
      />
    </StackScreen>
  );
}
