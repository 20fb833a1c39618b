import { useNavigation } from '@react-navigation/native';

import type { DashboardCard as CardData } from '../../../api';
import { useListDashboardsQuery } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { joinDetails } from '../../../lib';

export function DashboardCard({ card: { dashboardId, title, widgetTitles } }: { card: CardData }) {
  const navigation = useNavigation();
  const { data, isSuccess, isFetching } = useListDashboardsQuery();
  const dashboard = data?.results.find(({ id }) => id === dashboardId);
  const isDeleted = isSuccess && !isFetching && !dashboard;

  const openDashboard = () =>
    navigation.navigate('Tabs', {
      screen: 'Progress',
      params: { section: 'dashboards', dashboardId },
    });

  return (
    <ListGroup>
      <ListRow
        icon="stats-chart-outline"
        title={dashboard?.title ?? title}
        subtitle={isDeleted ? t('progress.deleted') : joinDetails(...widgetTitles)}
        hasChevron={!isDeleted}
        onPress={isDeleted ? undefined : openDashboard}
      />
    </ListGroup>
  );
}
