import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toolbar } from '../../ui';

/** A `Toolbar` that fills the footer of a `Screen`. */
export function FooterToolbar({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <View style={styles.toolbar}>
      <Toolbar>{children}</Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `flex: 1`: Yoga sizes the wide footer from the flex basis, and 0 would stack the buttons.
  toolbar: { flexGrow: 1, flexShrink: 1 },
});
