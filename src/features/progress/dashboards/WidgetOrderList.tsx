import { useNavigation } from '@react-navigation/native';

import { useWidgetActions } from './useWidgetActions';
import type { DashboardDetail } from '../../../api';
import { ListGroup, ListRow, ReorderButtons } from '../../../components';
import { t } from '../../../i18n';
import { CHART_TYPE_ICONS } from '../charts/chartModel';

export function WidgetOrderList({
  dashboard: { id: dashboardId, widgets },
}: {
  dashboard: DashboardDetail;
}) {
  const navigation = useNavigation();
  const { saveWidget } = useWidgetActions(dashboardId);
  const openEditor = (widgetId?: string) =>
    navigation.navigate('WidgetEditor', { dashboardId, widgetId });

  return (
    <ListGroup>
      {widgets.map((widget, index) => {
        const { title, rangeLabel } = widget.chart;
        return (
          <ListRow
            key={widget.id}
            icon={CHART_TYPE_ICONS[widget.type]}
            title={title}
            subtitle={`${t(`progress.types.${widget.type}`)} · ${rangeLabel}`}
            onPress={() => openEditor(widget.id)}
            control={
              <ReorderButtons
                name={title}
                index={index}
                itemCount={widgets.length}
                onMove={(newIndex) => saveWidget(widget, newIndex)}
              />
            }
          />
        );
      })}
      <ListRow icon="add" title={t('progress.widgets.add')} hasChevron onPress={openEditor} />
    </ListGroup>
  );
}
