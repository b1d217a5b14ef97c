import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { isUnaccepted } from '../../../../domain/alerts/state';
import type { Alert } from '../../../../domain/schemas/alert';
import { AlertFlash } from '../../../shared/components/AlertFlash';
import { Button } from '../../../shared/components/Button';
import { useCardStyle } from '../../../shared/components/Card';
import { PillGroup } from '../../../shared/components/Pill';
import { useAction } from '../../../shared/hooks/useAction';
import { useTimeFormatter } from '../../../shared/hooks/useTimeFormatter';
import { useWindowClass } from '../../../shared/hooks/useWindowClass';
import { PRIORITY_ACCENTS } from '../../../shared/theme/accents';
import { layoutStyles } from '../../../shared/theme/layoutStyles';
import { useTheme } from '../../../shared/theme/useTheme';
import { getKindText, getLocationText, getPriorityText } from '../../../shared/utils/alertText';
import { useZoneName } from '../../../store/useSiteStore';
import { getStatusPills } from '../alertPills';
import { useAlertListStyles } from './alertListStyles';
import { AlertRowSummary } from './AlertRowSummary';
import { SwipeToAccept } from './SwipeToAccept';

interface AlertRowProps {
  alert: Alert;
  shiftId: string;
  /** True when the alert comes from a zone outside the shift. The row then names the zone. */
  isOtherZone: boolean;
  isOutlined: boolean;
  onOpen: (alertId: string) => void;
}

export const AlertRow = memo(function AlertRow({
  alert,
  shiftId,
  isOtherZone,
  isOutlined,
  onOpen,
}: AlertRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useAlertListStyles();
  const cardStyle = useCardStyle(isOutlined ? PRIORITY_ACCENTS[alert.priority] : undefined);
  const { isNarrow, hasLargeText } = useWindowClass();
  const formatTime = useTimeFormatter();
  const zoneName = useZoneName(alert.zoneId);
  const [isPressed, setIsPressed] = useState(false);
  const swipeOffset = useSharedValue(0);
  const acceptAction = useAction('acceptAlert', { alertId: alert.id });

  const hasAcceptButton = isUnaccepted(alert) && alert.senderShiftId !== shiftId;
  const canAccept = hasAcceptButton && !acceptAction.disabled && !acceptAction.isPending;

  const pills = getStatusPills(t, alert, shiftId);
  if (isOtherZone && zoneName) {
    pills.push({ label: zoneName, accent: 'neutral', icon: 'map-marker-radius' });
  }
  const accessibleName = [
    getPriorityText(t, alert),
    getLocationText(t, alert),
    getKindText(t, alert),
    ...pills.map((pill) => pill.label),
    t('alert.raisedAt', { time: formatTime(alert.createdAt, 'minute') }),
  ].join(', ');

  const openProps = {
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
    // With a mouse, the release that ends a swipe also fires a press.
    onPress: () => swipeOffset.get() === 0 && onOpen(alert.id),
  };

  return (
    <SwipeToAccept isEnabled={canAccept} offset={swipeOffset} onAccept={acceptAction.onPress}>
      {/* The whole card takes a tap. Screen readers use the summary, beside the Accept button. */}
      <Pressable
        testID="alert-row"
        accessible={false}
        tabIndex={-1}
        {...openProps}
        style={[cardStyle, styles.rowCard, isPressed && styles.pressedRowCard]}
      >
        <Pressable
          role="button"
          style={styles.rowSummary}
          aria-label={accessibleName}
          accessibilityActions={canAccept ? [{ name: 'accept', label: t('alert.accept') }] : []}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'accept' && acceptAction.onPress()
          }
          {...openProps}
        >
          <AlertRowSummary alert={alert} />
        </Pressable>
        <View style={hasLargeText ? styles.rowCard : layoutStyles.row}>
          <View style={!hasLargeText && layoutStyles.flexible} aria-hidden>
            <PillGroup pills={pills} />
          </View>
          {hasAcceptButton && (
            <Button
              label={t('alert.accept')}
              aria-label={t('alert.acceptAt', { location: getLocationText(t, alert) })}
              icon={isNarrow ? undefined : 'check-bold'}
              isSmall
              {...acceptAction}
            />
          )}
        </View>
        <AlertFlash
          alertId={alert.id}
          style={[styles.flash, { borderColor: colors[`priority${alert.priority}`] }]}
        />
      </Pressable>
    </SwipeToAccept>
  );
});
