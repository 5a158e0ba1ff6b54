import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, PALETTES, useColors } from '../../src/ui';
import { formatDeviceQuery, type DeviceIdentity } from '../device/deviceIdentity';
import type { DeviceKind } from '../system/deviceKinds';
import { DEVICE_APPEARANCES } from './deviceAppearances';

const BEZEL_WIDTH = 7;

export function getFrameWidth(kind: DeviceKind): number {
  return DEVICE_APPEARANCES[kind].screenWidth + 2 * BEZEL_WIDTH;
}

/** The app in a frame of its own, which gives it its own router, storage and window size. */
export function DeviceFrame({ name, kind }: DeviceIdentity): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { cornerRadius } = DEVICE_APPEARANCES[kind];
  return (
    <View style={[styles.bezel, { borderRadius: cornerRadius }]}>
      <iframe
        title={`Screen of ${name}`}
        src={`/${formatDeviceQuery({ name, kind })}`}
        style={{
          flex: 1,
          minHeight: 0,
          border: 0,
          borderRadius: cornerRadius - BEZEL_WIDTH,
          backgroundColor: colors.background,
        }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bezel: {
    flex: 1,
    padding: BEZEL_WIDTH - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: PALETTES.dark.highlight,
  },
}));
