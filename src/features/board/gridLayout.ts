import { isUnaccepted } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';

// Sizes are in board units: pixels on a 1080p screen.

export interface Size {
  width: number;
  height: number;
}

export const TILE_GAP = 20;

/** The smallest cell, gap included, that holds each variant with no text under 28 units. */
const MIN_CELL_SIZES = {
  full: { width: 540, height: 280 },
  compact: { width: 440, height: 160 },
};
export type TileVariant = keyof typeof MIN_CELL_SIZES;

const MAX_ZOOM = 3;

export interface GridLayout {
  variant: TileVariant;
  columnCount: number;
  cellSize: Size;
  /** How much larger than its minimum each tile's content is drawn. */
  zoom: number;
}

function countFittingCells(area: Size, variant: TileVariant): number {
  const { width, height } = MIN_CELL_SIZES[variant];
  return Math.floor(area.width / width) * Math.floor(area.height / height);
}

export function getCapacity(area: Size): number {
  return Math.max(1, countFittingCells(area, 'compact'));
}

/** Returns the grid with the largest tiles. `tileCount` must be from 1 to the area's capacity. */
export function getGridLayout(area: Size, tileCount: number): GridLayout {
  const variant = tileCount <= countFittingCells(area, 'full') ? 'full' : 'compact';
  const minSize = MIN_CELL_SIZES[variant];
  const layouts = Array.from({ length: tileCount }, (_, index): GridLayout => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(tileCount / columnCount);
    const width = area.width / columnCount;
    const cellSize = { width, height: Math.min(width, area.height / rowCount) };
    const zoom = Math.min(
      cellSize.width / minSize.width,
      cellSize.height / minSize.height,
      MAX_ZOOM,
    );
    return { variant, columnCount, cellSize, zoom };
  });
  return layouts.reduce((best, layout) => (layout.zoom > best.zoom ? layout : best));
}

/** On overflow, one cell is left for the count of hidden alerts, and accepted alerts hide first. */
export function partitionAlerts(
  alerts: Alert[],
  capacity: number,
): { shownAlerts: Alert[]; hiddenAlerts: Alert[] } {
  if (alerts.length <= capacity) {
    return { shownAlerts: alerts, hiddenAlerts: [] };
  }
  const acceptedAlerts = alerts.filter((alert) => !isUnaccepted(alert));
  const hiddenAlerts = [...alerts.filter(isUnaccepted), ...acceptedAlerts].slice(capacity - 1);
  return { shownAlerts: alerts.filter((alert) => !hiddenAlerts.includes(alert)), hiddenAlerts };
}
