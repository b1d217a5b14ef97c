import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOverdue, isUnaccepted } from '../../../domain/alerts/state';
import type { Alert } from '../../../domain/schemas/alert';
import { AlertFlash } from '../../shared/components/AlertFlash';
import { ClockText } from '../../shared/components/ClockText';
import { accents, PRIORITY_ACCENTS } from '../../shared/theme/accents';
import type { ColorName } from '../../shared/theme/colors';
import { layoutStyles } from '../../shared/theme/layoutStyles';
import { useTheme } from '../../shared/theme/useTheme';
import { SOURCE_ICONS, STATE_ICONS } from '../../shared/utils/alertIcons';
import {
  getKindText,
  getLocationText,
  getPriorityText,
  getStateText,
  joinDetails,
} from '../../shared/utils/alertText';
import { formatElapsedTime } from '../../shared/utils/timeFormat';
import { useZoneName } from '../../store/useSiteStore';
import { BoardIcon, BoardText } from './BoardText';
import { MIN_FONT_SIZE } from './boardUnits';
import type { TileVariant } from './gridLayout';
import { TILE_PADDING, useTileStyles } from './tileStyles';

/** The mean advance of Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

type TileColors = Record<
  'background' | 'text' | 'detail' | 'priority' | 'pill' | 'onPill',
  ColorName
>;

interface AlertTileProps {
  alert: Alert;
  variant: TileVariant;
  /** In zoomed board units. */
  width: number;
}

interface TileContentProps {
  alert: Alert;
  colors: TileColors;
  contentWidth: number;
}

function getTileColors(alert: Alert): TileColors {
  const { solid, onSolid, text } = accents[PRIORITY_ACCENTS[alert.priority]];
  if (isUnaccepted(alert)) {
    return {
      background: solid,
      text: onSolid,
      detail: onSolid,
      priority: onSolid,
      pill: onSolid,
      onPill: solid,
    };
  }
  const state = isOverdue(alert) ? accents.danger : accents.primary;
  return {
    background: 'surface',
    text: 'text',
    detail: 'textSecondary',
    priority: text,
    pill: state.tint,
    onPill: state.text,
  };
}

/** Solid in the priority's colour while waiting, and outlined once accepted. */
export const AlertTile = memo(function AlertTile({
  alert,
  variant,
  width,
}: AlertTileProps): ReactNode {
  const styles = useTileStyles();
  const theme = useTheme();
  const colors = getTileColors(alert);
  const Content = variant === 'full' ? FullContent : CompactContent;
  const fillStyle = {
    backgroundColor: theme.colors[colors.background],
    borderColor: theme.colors[`priority${alert.priority}`],
  };
  return (
    <View testID="alert-tile" style={[styles.tile, styles[variant], fillStyle]}>
      <Content alert={alert} colors={colors} contentWidth={width - 2 * TILE_PADDING[variant]} />
      <AlertFlash
        alertId={alert.id}
        style={[styles.flash, { borderColor: theme.colors[colors.text] }]}
      />
    </View>
  );
});

function FullContent({ alert, colors, contentWidth }: TileContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useTileStyles();
  const theme = useTheme();
  const zoneName = useZoneName(alert.zoneId);
  const stateIcon = STATE_ICONS[alert.state];
  return (
    <>
      <View style={styles.row}>
        <BoardIcon name={SOURCE_ICONS[alert.source]} color={colors.priority} size={40} />
        <BoardText weight="bold" color={colors.priority} style={layoutStyles.flexible}>
          {joinDetails([getPriorityText(t, alert), isOverdue(alert) && t('alert.overdue')])}
        </BoardText>
        <Timer alert={alert} color={colors.detail} size={50} />
      </View>
      <View>
        <LocationText alert={alert} color={colors.text} maxSize={50} width={contentWidth} canWrap />
        <BoardText size={30} color={colors.detail}>
          {joinDetails([getKindText(t, alert), alert.locationId !== null && zoneName])}
        </BoardText>
        <View
          style={[styles.row, styles.statePill, { backgroundColor: theme.colors[colors.pill] }]}
        >
          {stateIcon && <BoardIcon name={stateIcon} color={colors.onPill} size={30} />}
          <BoardText weight="semibold" color={colors.onPill} style={layoutStyles.shrinkable}>
            {getStateText(t, alert, null)}
          </BoardText>
        </View>
      </View>
    </>
  );
}

function CompactContent({ alert, colors, contentWidth }: TileContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useTileStyles();
  const stateIcon = STATE_ICONS[alert.state];
  const stateColor = isUnaccepted(alert) ? colors.text : colors.onPill;
  return (
    <>
      <LocationText alert={alert} color={colors.text} maxSize={38} width={contentWidth} />
      <View style={styles.row}>
        <BoardIcon name={SOURCE_ICONS[alert.source]} color={colors.priority} size={30} />
        <BoardText color={colors.priority} style={layoutStyles.flexible}>
          {joinDetails([getPriorityText(t, alert), getKindText(t, alert)])}
        </BoardText>
      </View>
      <View style={styles.row}>
        {stateIcon && <BoardIcon name={stateIcon} color={stateColor} size={30} />}
        <BoardText weight="semibold" color={stateColor} style={layoutStyles.flexible}>
          {alert.acceptedByName ?? getStateText(t, alert, null)}
        </BoardText>
        <Timer alert={alert} color={colors.detail} size={30} />
      </View>
    </>
  );
}

function Timer({
  alert,
  color,
  size,
}: {
  alert: Alert;
  color: ColorName;
  size: number;
}): ReactNode {
  return (
    <BoardText size={size} weight="bold" color={color} isTabular>
      <ClockText getText={(now) => formatElapsedTime(alert.createdAt, now)} />
    </BoardText>
  );
}

interface LocationTextProps {
  alert: Alert;
  color: ColorName;
  maxSize: number;
  width: number;
  canWrap?: boolean;
}

/** Shrinks a long name to fit. `adjustsFontSizeToFit` does not exist in a browser. */
function LocationText({ alert, color, maxSize, width, canWrap }: LocationTextProps): ReactNode {
  const { t } = useTranslation();
  const text = getLocationText(t, alert);
  const fittingSize = width / (text.length * CHARACTER_WIDTH_RATIO);
  return (
    <BoardText
      numberOfLines={canWrap && fittingSize < MIN_FONT_SIZE ? 2 : 1}
      size={Math.max(MIN_FONT_SIZE, Math.min(maxSize, fittingSize))}
      weight="bold"
      color={color}
    >
      {text}
    </BoardText>
  );
}
