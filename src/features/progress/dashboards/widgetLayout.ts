import type { Widget } from '../../../api';

/** Which widgets have room in half a row. */
interface HalfRowSupport {
  fitsWeekPlot: boolean;
  fitsStat: boolean;
}

/** Groups `widgets` into rows, in order. The first has its own; small neighbors share one. */
export function groupWidgetRows<Item extends Widget>(
  widgets: readonly Item[],
  { fitsWeekPlot, fitsStat }: HalfRowSupport,
): Item[][] {
  function canShareRow({ type, range, metricKeys }: Widget): boolean {
    if (metricKeys.length > 1) return false;
    if (type === 'stat') return fitsStat;
    return fitsWeekPlot && (type === 'line' || type === 'bar') && range === '7d';
  }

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
