import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme/layoutStyles';
import { CompactTextContext } from './AppText';

/** Holds the banners under a header. It has no height while none of them shows. */
export function BannerStack({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.stack}
      contentContainerStyle={layoutStyles.column}
    >
      {/* The column's gap after this empty view is the first banner's top margin. */}
      <View />
      <CompactTextContext value>{children}</CompactTextContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Several banners in large text would otherwise leave no space for the alerts.
  stack: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
});
