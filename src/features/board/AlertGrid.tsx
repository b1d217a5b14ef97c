import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Alert } from '../../../domain/schemas/alert';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { AlertTile } from './AlertTile';
import { useBoardUnit, ZoomContext } from './boardUnits';
import { getCapacity, getGridLayout, partitionAlerts, TILE_GAP, type Size } from './gridLayout';
import { OverflowTile } from './OverflowTile';

const OVERFLOW_CELL = 'overflow';

interface AlertGridProps {
  alerts: Alert[];
  /** In board units. */
  area: Size;
}

export function AlertGrid({ alerts, area }: AlertGridProps): ReactNode {
  const unit = useBoardUnit();
  const { shownAlerts, hiddenAlerts } = partitionAlerts(alerts, getCapacity(area));
  const cells: (Alert | typeof OVERFLOW_CELL)[] =
    hiddenAlerts.length > 0 ? [...shownAlerts, OVERFLOW_CELL] : shownAlerts;
  const { variant, columnCount, cellSize, zoom } = getGridLayout(area, cells.length);
  const cellStyle = { height: Math.floor(cellSize.height * unit), padding: (TILE_GAP / 2) * unit };

  return (
    <View style={layoutStyles.flexible}>
      <ZoomContext value={zoom}>
        <FlashList
          // FlashList keeps measured row heights, so a new cell size needs a new list.
          key={`${columnCount}x${cellStyle.height}`}
          data={cells}
          numColumns={columnCount}
          scrollEnabled={false}
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={(cell) => (cell === OVERFLOW_CELL ? cell : cell.id)}
          renderItem={({ item: cell }) => (
            <View style={cellStyle}>
              {cell === OVERFLOW_CELL ? (
                <OverflowTile hiddenAlerts={hiddenAlerts} />
              ) : (
                <AlertTile
                  alert={cell}
                  variant={variant}
                  width={(cellSize.width - TILE_GAP) / zoom}
                />
              )}
            </View>
          )}
        />
      </ZoomContext>
    </View>
  );
}
