import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, PALETTES, useColors } from '../../src/ui';
import { formatDeviceQuery, type DeviceIdentity } from '../device/deviceIdentity';
import type { DeviceKind } from '../system/deviceKinds';
import { DEVICE_APPEARANCES } from './deviceAppearances';

const BEZEL_WIDTH = 7;
const MAX_FRAME_HEIGHT = 830;

export function getFrameWidth(kind: DeviceKind): number {
  return DEVICE_APPEARANCES[kind].screenWidth + 2 * BEZEL_WIDTH;
}

interface Props extends DeviceIdentity {
  /** A CSS scale factor. The app keeps its width in points. */
  readonly scale: number;
}

/** The app in a frame of its own, which gives it its own router, storage and window size. */
export function DeviceFrame({ name, kind, scale }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { cornerRadius } = DEVICE_APPEARANCES[kind];
  return (
    <View
      style={[
        styles.bezel,
        { borderRadius: cornerRadius * scale, maxHeight: MAX_FRAME_HEIGHT * scale },
      ]}
    >
      <iframe
        title={`Screen of ${name}`}
        src={`/${formatDeviceQuery({ name, kind })}`}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: `${100 / scale}%`,
          height: `${100 / scale}%`,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
          border: `${BEZEL_WIDTH}px solid ${PALETTES.dark.highlight}`,
          borderRadius: cornerRadius,
          background: `${colors.background} padding-box`,
        }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bezel: {
    flex: 1,
    backgroundColor: PALETTES.dark.highlight,
    boxShadow: `0 0 0 1px ${colors.outline}`,
    overflow: 'hidden',
  },
}));
