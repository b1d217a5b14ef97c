import type { ReactNode } from 'react';

import { iconSizes } from '../theme/metrics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface LinkRowProps extends Omit<ListRowProps, 'accessory'> {
  onPress: () => void;
}

export function LinkRow({ onPress, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <ListRow
        {...rowProps}
        accessory={<Icon name="chevron-right" color="textSecondary" size={iconSizes.lg} />}
      />
    </Touchable>
  );
}
