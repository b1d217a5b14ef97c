import { radii } from '../../shared/theme/metrics';
import { createBoardStyleHook } from './boardUnits';
import { TILE_GAP } from './gridLayout';

/** In board units, gap included. */
export const LEADERBOARD_WIDTH = 500;
export const PORTRAIT_LEADERBOARD_HEIGHT = 620;

/** Keeps content inside the area that a TV with overscan shows. */
const SCREEN_MARGIN = 48;

export const useBoardStyles = createBoardStyleHook((unit, { colors, outlineWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 16 * unit,
    paddingVertical: 28 * unit,
    paddingHorizontal: SCREEN_MARGIN * unit,
    borderBottomLeftRadius: outlineWidth > 0 ? 0 : 44 * unit,
    borderBottomRightRadius: outlineWidth > 0 ? 0 : 44 * unit,
    borderBottomWidth: outlineWidth,
    borderColor: colors.border,
  },
  site: {
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 500 * unit,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 22 * unit,
  },
  status: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 16 * unit },
  clock: { flexGrow: 1, marginLeft: 12 * unit, textAlign: 'right' },
  headerPill: {
    height: 64 * unit,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10 * unit,
    paddingHorizontal: 26 * unit,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
  headerButton: { width: 64 * unit, height: 64 * unit, paddingHorizontal: 0 },
  liveIndicator: {
    width: 18 * unit,
    height: 18 * unit,
    borderRadius: radii.full,
    backgroundColor: colors.liveIndicator,
  },

  body: {
    flex: 1,
    paddingTop: 18 * unit,
    paddingBottom: 26 * unit,
    paddingHorizontal: (SCREEN_MARGIN - TILE_GAP / 2) * unit,
  },
  panes: { flex: 1, flexDirection: 'row' },
  portraitPanes: { flexDirection: 'column' },
  notices: { flexDirection: 'row' },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14 * unit,
    margin: (TILE_GAP / 2) * unit,
    paddingVertical: 14 * unit,
    paddingHorizontal: 24 * unit,
    borderRadius: 20 * unit,
    borderWidth: outlineWidth,
  },
  coverageNotice: {
    flex: 1,
    borderColor: colors.priority2Text,
    backgroundColor: colors.priority2Tint,
  },
  soundNotice: { marginLeft: 'auto', borderColor: colors.primary, backgroundColor: colors.primary },

  // Enlarges the loading view's text to the board's minimum size.
  loading: { margin: 'auto', transform: [{ scale: 2 * unit }] },
  allClear: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 * unit },
  allClearHalo: {
    marginBottom: 24 * unit,
    padding: 44 * unit,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  allClearBadge: { padding: 48 * unit, borderRadius: radii.full, backgroundColor: colors.primary },

  // iOS and tvOS ignore this filter. The overlay is grey on every platform.
  disconnectedContent: { filter: 'grayscale(1)' },
  disconnectedOverlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.disconnectedOverlay,
  },
  disconnectedBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 32 * unit,
    paddingVertical: 18 * unit,
    paddingHorizontal: SCREEN_MARGIN * unit,
    backgroundColor: colors.text,
  },
}));
