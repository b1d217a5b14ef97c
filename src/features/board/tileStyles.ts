import { radii } from '../../shared/theme/metrics';
import { createBoardStyleHook } from './boardUnits';

/** In board units, border included. */
export const TILE_PADDING = { full: 28, compact: 18 };

const BORDER_WIDTH = 3;
const CORNER_RADIUS = 24;

export const useTileStyles = createBoardStyleHook((unit, { colors }) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: CORNER_RADIUS * unit,
    borderWidth: BORDER_WIDTH * unit,
  },
  full: {
    paddingHorizontal: (TILE_PADDING.full - BORDER_WIDTH) * unit,
    paddingVertical: 18 * unit,
  },
  compact: {
    justifyContent: 'space-evenly',
    paddingHorizontal: (TILE_PADDING.compact - BORDER_WIDTH) * unit,
    paddingVertical: 4 * unit,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 * unit },
  statePill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: 12 * unit,
    marginBottom: 4 * unit,
    paddingVertical: 5 * unit,
    paddingHorizontal: 16 * unit,
    borderRadius: radii.full,
  },
  flash: { inset: 0, borderWidth: 10 * unit, borderRadius: (CORNER_RADIUS - BORDER_WIDTH) * unit },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.text,
    backgroundColor: colors.text,
  },
}));
