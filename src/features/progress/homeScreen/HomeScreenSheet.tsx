import { Platform } from 'react-native';

import { selectAssignments } from './homeScreenSlice';
import type { HomeScreenFlow } from './useHomeScreenFlow';
import type { Chart } from '../../../api';
import { Button, ListGroup, ListRow, OptionSheet, Sheet } from '../../../components';
import { t } from '../../../i18n';
import { CHART_SLOTS, type ChartSlot } from '../../../services/homeWidgets';
import { useAppSelector } from '../../../store/hooks';
import { CHART_TYPE_ICONS } from '../charts/chartModel';
import { ChartPanel } from '../charts/ChartPanel';

function formatSlotName(slot: ChartSlot): string {
  return t('widgets.slotName', { number: CHART_SLOTS.indexOf(slot) + 1 });
}

interface StepsSheetProps {
  chart: Chart;
  slot: ChartSlot;
  onClose: () => void;
}

function StepsSheet({ chart, slot, onClose }: StepsSheetProps) {
  const slotName = formatSlotName(slot);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('widgets.steps.title')}
      subtitle={t('widgets.steps.subtitle', { slotName })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ChartPanel chart={chart} variant="summary" />
      <ListGroup>
        <ListRow
          icon="hand-left-outline"
          title={t('widgets.steps.hold')}
          subtitle={t('widgets.steps.holdDetail')}
        />
        <ListRow
          icon="search-outline"
          title={t('widgets.steps.find')}
          subtitle={t(
            `widgets.steps.${Platform.OS === 'android' ? 'findDetailAndroid' : 'findDetail'}`,
          )}
        />
        <ListRow
          icon="add-circle-outline"
          title={t('widgets.steps.choose', { slotName })}
          subtitle={t('widgets.steps.chooseDetail')}
        />
      </ListGroup>
    </Sheet>
  );
}

interface ReplaceSheetProps {
  onSelect: (slot: ChartSlot) => void;
  onClose: () => void;
}

function ReplaceSheet({ onSelect, onClose }: ReplaceSheetProps) {
  const assignments = useAppSelector(selectAssignments);
  const options = CHART_SLOTS.flatMap((slot) => {
    const chart = assignments[slot]?.widget?.chart;
    if (!chart) return [];
    return {
      icon: CHART_TYPE_ICONS[chart.type],
      label: chart.title,
      description: `${formatSlotName(slot)} · ${chart.rangeLabel}`,
      onPress: () => onSelect(slot),
    };
  });
  return (
    <OptionSheet
      isVisible
      onClose={onClose}
      title={t('widgets.replace.title')}
      subtitle={t('widgets.replace.subtitle', { slotCount: CHART_SLOTS.length })}
      options={options}
    />
  );
}

export function HomeScreenSheet({ sheet, addWidget, closeSheet }: HomeScreenFlow) {
  if (!sheet) return null;
  return sheet.slot ? (
    <StepsSheet chart={sheet.widget.chart} slot={sheet.slot} onClose={closeSheet} />
  ) : (
    <ReplaceSheet onSelect={(slot) => addWidget(sheet.widget, slot)} onClose={closeSheet} />
  );
}
