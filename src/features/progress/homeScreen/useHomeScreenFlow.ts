import { useState } from 'react';

import { findSlot, selectAssignments, slotAssigned } from './homeScreenSlice';
import { publishHomeWidgets } from './homeScreenSync';
import type { WidgetDetail } from '../../../api';
import { useErrorToast } from '../../../components';
import type { ChartSlot } from '../../../services/homeWidgets';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export interface HomeScreenFlow {
  /** The open sheet: the steps to add `slot`, or without one, the choice of a slot to replace. */
  sheet: { widget: WidgetDetail; slot?: ChartSlot } | null;
  addWidget: (widget: WidgetDetail, slot?: ChartSlot) => void;
  closeSheet: () => void;
}

export function useHomeScreenFlow(dashboardId: string): HomeScreenFlow {
  const dispatch = useAppDispatch();
  const { homeWidgets } = useServices();
  const showError = useErrorToast();
  const assignments = useAppSelector(selectAssignments);
  const [sheet, setSheet] = useState<HomeScreenFlow['sheet']>(null);

  async function assignAndPin(widget: WidgetDetail, slot: ChartSlot) {
    dispatch(slotAssigned({ slot, dashboardId, widget }));
    await dispatch(publishHomeWidgets());
    if (!(await homeWidgets.requestPin(slot))) setSheet({ widget, slot });
  }

  function addWidget(widget: WidgetDetail, chosenSlot?: ChartSlot) {
    const slot = chosenSlot ?? findSlot(assignments, widget.id);
    if (slot) assignAndPin(widget, slot).catch(showError);
    else setSheet({ widget });
  }

  return { sheet, addWidget, closeSheet: () => setSheet(null) };
}
