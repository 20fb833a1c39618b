import { useNavigation } from '@react-navigation/native';

import { useWidgetActions } from './useWidgetActions';
import type { DashboardDetail } from '../../../api';
import { IconButton, ListGroup, ListRow, Row } from '../../../components';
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
              <Row gap="sm">
                <IconButton
                  icon="arrow-up"
                  accessibilityLabel={t('progress.widgets.moveUp', { title })}
                  isDisabled={index === 0}
                  onPress={() => saveWidget(widget, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  accessibilityLabel={t('progress.widgets.moveDown', { title })}
                  isDisabled={index === widgets.length - 1}
                  onPress={() => saveWidget(widget, index + 1)}
                />
              </Row>
            }
          />
        );
      })}
      <ListRow icon="add" title={t('progress.widgets.add')} hasChevron onPress={openEditor} />
    </ListGroup>
  );
}
