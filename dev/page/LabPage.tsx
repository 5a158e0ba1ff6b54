import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ConfirmProvider, createStyles, ScrollArea, ThemeProvider, useIsWide } from '../../src/ui';
import { setWindowTitle } from '../../src/ui/host/appWindow';
import { ControlPanel } from './ControlPanel';
import { DeviceStrip } from './DeviceStrip';

/** Two phones, their frames and the gaps around them. The control panel takes the rest. */
const TWO_PHONES_WIDTH = 850;
/** Leaves room for two scaled phones in half of a 1,920-pixel screen. */
const MIN_PANEL_WIDTH = 340;
const MAX_PANEL_WIDTH = 480;

export function LabPage(): ReactNode {
  useEffect(() => setWindowTitle('Lab'), []);
  return (
    <ThemeProvider theme="system">
      <ConfirmProvider>
        <LabLayout />
      </ConfirmProvider>
    </ThemeProvider>
  );
}

/** Both layouts have the same element tree, so that resizing the window reloads no device. */
function LabLayout(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const panelWidth = Math.min(Math.max(width - TWO_PHONES_WIDTH, MIN_PANEL_WIDTH), MAX_PANEL_WIDTH);
  return (
    <ScrollView role="main" contentContainerStyle={isWide && styles.columns}>
      <View style={isWide && [styles.panel, { width: panelWidth }]}>
        <ScrollArea>
          <ControlPanel />
        </ScrollArea>
      </View>
      <View style={isWide ? styles.fill : { height }}>
        <DeviceStrip width={isWide ? width - panelWidth : width} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  columns: { height: '100%', flexDirection: 'row' },
  panel: { borderRightWidth: 1, borderColor: colors.hairline },
  fill: { flex: 1 },
}));
