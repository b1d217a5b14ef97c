import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../shared/components/Icon';
import { useWindowClass } from '../../shared/hooks/useWindowClass';
import type { PermissionStatus } from '../../shared/services/handheldServices';
import { useTheme } from '../../shared/theme/useTheme';
import { useProvisioningStyles } from './provisioningStyles';

const CORNERS_PATH =
  'M2 22V14A12 12 0 0 1 14 2H22M78 2H86A12 12 0 0 1 98 14V22' +
  'M98 78V86A12 12 0 0 1 86 98H78M22 98H14A12 12 0 0 1 2 86V78';

export function ScanFrame({ permission }: { permission: PermissionStatus }): ReactNode {
  const styles = useProvisioningStyles();
  const { colors } = useTheme();
  const size = useWindowClass().isShort ? 140 : 260;
  return (
    <View style={styles.scanFrame}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onHeader}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      {permission !== 'granted' && (
        <View style={styles.scanFrameIcon}>
          <Icon
            name={permission === 'undetermined' ? 'qrcode' : 'camera-off-outline'}
            color="onHeader"
            size={size / 2}
          />
        </View>
      )}
    </View>
  );
}
