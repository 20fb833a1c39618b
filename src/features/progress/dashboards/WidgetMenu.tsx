import { useNavigation } from '@react-navigation/native';

import { useWidgetActions } from './useWidgetActions';
import type { DashboardDetail, WidgetDetail } from '../../../api';
import type { SheetOption } from '../../../components';
import { OptionSheet } from '../../../components';
import { t } from '../../../i18n';

interface WidgetMenuProps {
  dashboard: DashboardDetail;
  widget: WidgetDetail;
  onAddToHomeScreen: () => void;
  onClose: () => void;
}

export function WidgetMenu({ dashboard, widget, onAddToHomeScreen, onClose }: WidgetMenuProps) {
  const navigation = useNavigation();
  const { saveWidget, removeWidget } = useWidgetActions(dashboard.id);
  const isFirst = dashboard.widgets[0]?.id === widget.id;

  const moveToTop: SheetOption = {
    icon: 'arrow-up-outline',
    label: t('progress.widgets.moveToTop'),
    onPress: () => saveWidget(widget, 0),
  };
  const options: SheetOption[] = [
    { icon: 'apps-outline', label: t('widgets.add'), onPress: onAddToHomeScreen },
    {
      icon: 'create-outline',
      label: t('progress.widgets.edit'),
      onPress: () =>
        navigation.navigate('WidgetEditor', { dashboardId: dashboard.id, widgetId: widget.id }),
    },
    ...(isFirst ? [] : [moveToTop]),
    {
      icon: 'trash-outline',
      label: t('progress.widgets.remove'),
      isDestructive: true,
      onPress: () => removeWidget(widget),
    },
  ];

  return (
    <OptionSheet
      isVisible
      onClose={onClose}
      title={widget.chart.title}
      subtitle={widget.chart.rangeLabel}
      options={options}
    />
  );
}
