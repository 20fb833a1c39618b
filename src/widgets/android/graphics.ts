import { area, curveMonotoneX, line } from 'd3-shape';

import type { Palette } from '../../theme';
import type { BarPlot, HeatmapPlot, LinePlot, PlotPoint, WidgetPlot } from '../types';

/** In density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

const RING_WIDTH = 9;
const MARKER_RADIUS = 8;
const BAR_WIDTH_RATIO = 0.7;
const CELL_GAP = 2;

function buildDocument({ width, height }: Size, elements: string[]): string {
  const attributes = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${elements.join('')}</svg>`;
}

function drawRectangle(x: number, y: number, { width, height }: Size, color: string): string {
  const radius = Math.min(4, width / 3, height / 2);
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

function drawGoal(y: number, width: number, colors: Palette): string {
  return `<path d="M0 ${y}H${width}" stroke="${colors.textSecondary}" stroke-dasharray="2 3"/>`;
}

function drawLines({ lines, goalYs }: LinePlot, size: Size, colors: Palette): string[] {
  const getX = ({ x }: PlotPoint) => 2 + x * (size.width - MARKER_RADIUS - 2);
  const getY = ({ y }: { y: number }) => size.height - y * (size.height - MARKER_RADIUS);
  const buildLinePath = line(getX, getY).curve(curveMonotoneX);
  const buildAreaPath = area(getX, size.height, getY).curve(curveMonotoneX);

  const lineElements = lines.flatMap(({ color, points }, index) => [
    `<defs><linearGradient id="area${index}" x1="0" y1="0" x2="0" y2="1">`,
    `<stop offset="0" stop-color="${color}" stop-opacity="${0.35 / lines.length}"/>`,
    `<stop offset="1" stop-color="${color}" stop-opacity="0"/></linearGradient></defs>`,
    `<path d="${buildAreaPath(points)}" fill="url(#area${index})"/>`,
    `<path d="${buildLinePath(points)}" fill="none" stroke="${color}" stroke-width="2.25" stroke-linecap="round" stroke-linejoin="round"/>`,
    ...points.slice(-1).flatMap((point) => {
      const center = `cx="${getX(point)}" cy="${getY(point)}"`;
      return [
        `<circle ${center} r="${MARKER_RADIUS}" fill="${color}" fill-opacity="0.25"/>`,
        `<circle ${center} r="3.5" fill="${colors.textPrimary}" stroke="${color}" stroke-width="1.5"/>`,
      ];
    }),
  ]);
  return [...goalYs.map((y) => drawGoal(getY({ y }), size.width, colors)), ...lineElements];
}

function drawBars({ bars, goalYs }: BarPlot, size: Size, colors: Palette): string[] {
  const bandWidth = size.width / bars.length;
  const width = bandWidth * BAR_WIDTH_RATIO;
  const barElements = bars.map(({ color, y }, index) => {
    const height = y * size.height;
    const x = index * bandWidth + (bandWidth - width) / 2;
    return drawRectangle(x, size.height - height, { width, height }, color);
  });
  return [
    ...barElements,
    ...goalYs.map((y) => drawGoal((1 - y) * size.height, size.width, colors)),
  ];
}

function drawCells({ cellColors }: HeatmapPlot, size: Size): string[] {
  const rowHeight = (size.height + CELL_GAP) / cellColors.length;
  return cellColors.flatMap((row, rowIndex) => {
    const columnWidth = (size.width + CELL_GAP) / row.length;
    const cellSize = { width: columnWidth - CELL_GAP, height: rowHeight - CELL_GAP };
    return row.map((color, index) =>
      drawRectangle(index * columnWidth, rowIndex * rowHeight, cellSize, color),
    );
  });
}

export function buildPlotSvg(plot: WidgetPlot, size: Size, colors: Palette): string {
  if (plot.type === 'line') return buildDocument(size, drawLines(plot, size, colors));
  if (plot.type === 'bar') return buildDocument(size, drawBars(plot, size, colors));
  return buildDocument(size, drawCells(plot, size));
}

export function buildRingSvg(progress: number, diameter: number, colors: Palette): string {
  const center = diameter / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = `cx="${center}" cy="${center}" r="${radius}" fill="none" stroke-width="${RING_WIDTH}"`;
  const arc = `stroke-dasharray="${circumference * progress} ${circumference}" stroke-linecap="round" transform="rotate(-90 ${center} ${center})"`;
  return buildDocument({ width: diameter, height: diameter }, [
    `<circle ${ring} stroke="${colors.surfaceInset}"/>`,
    progress > 0 ? `<circle ${ring} ${arc} stroke="${colors.brand}"/>` : '',
  ]);
}

export function buildProgressBarSvg(progress: number, size: Size, colors: Palette): string {
  return buildDocument(size, [
    drawRectangle(0, 0, size, colors.surfaceInset),
    drawRectangle(0, 0, { ...size, width: size.width * progress }, colors.brand),
  ]);
}

export function buildLogoSvg(colors: Palette): string {
  return buildDocument({ width: 36, height: 26 }, [
    `<path d="M3 22l9-9 7 6 11-13" fill="none" stroke="${colors.textPrimary}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`,
    `<circle cx="30" cy="5.5" r="4.6" fill="${colors.brand}"/>`,
  ]);
}
