import type { Widget } from '../../../api';

function canShareRow({ type, range, metricKeys }: Widget): boolean {
  const isWeekPlot = (type === 'line' || type === 'bar') && range === '7d';
  return metricKeys.length === 1 && (type === 'stat' || isWeekPlot);
}

/** Groups `widgets` into rows, in order. The first has its own; small neighbors share one. */
export function groupWidgetRows<Item extends Widget>(widgets: readonly Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    if (rows.length > 1 && lastRow?.length === 1 && [...lastRow, widget].every(canShareRow)) {
      lastRow.push(widget);
    } else {
      rows.push([widget]);
    }
  }
  return rows;
}

/** Returns `widgets` with `widget` at `index`, whether or not it was among them. */
export function insertWidget<Item extends Widget>(
  widgets: readonly Item[],
  widget: Item,
  index: number,
): Item[] {
  const otherWidgets = widgets.filter(({ id }) => id !== widget.id);
  return [...otherWidgets.slice(0, index), widget, ...otherWidgets.slice(index)];
}
