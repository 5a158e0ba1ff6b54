import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column, createStyles, EmptyState, Row, SPACE } from '../../src/ui';
import { useLab } from '../client/LabProvider';
import type { DeviceState } from '../protocol';
import { DEVICE_PROFILES } from '../system/deviceKinds';
import { DeviceControls } from './DeviceControls';
import { DeviceFrame, getFrameWidth } from './DeviceFrame';
import { DeviceHeader } from './DeviceHeader';
import { PairedWatch } from './PairedWatch';

const WATCH_WIDTH = 216;
const DEVICE_GAP = SPACE.xl;
const WATCH_GAP = SPACE.lg;
const STRIP_PADDING = SPACE.lg;
/** Smaller screens are hard to read, so below this scale the strip scrolls instead. */
const MIN_SCALE = 0.7;

/** Returns the scale of the device frames at which `devices` fit in `stripWidth`. */
function getFrameScale(devices: readonly DeviceState[], stripWidth: number): number {
  let availableWidth = stripWidth - 2 * STRIP_PADDING - DEVICE_GAP * (devices.length - 1);
  let totalFrameWidth = 0;
  for (const { kind } of devices) {
    totalFrameWidth += getFrameWidth(kind);
    if (DEVICE_PROFILES[kind].hasWatch) availableWidth -= WATCH_GAP + WATCH_WIDTH;
  }
  return Math.min(Math.max(availableWidth / totalFrameWidth, MIN_SCALE), 1);
}

interface ColumnProps {
  readonly device: DeviceState;
  readonly scale: number;
}

function DeviceColumn({ device, scale }: ColumnProps): ReactNode {
  const styles = useStyles();
  const { name, kind } = device;
  return (
    <Row role="region" aria-label={name} style={styles.device}>
      <Column gap="xs" style={[styles.column, { width: getFrameWidth(kind) * scale }]}>
        <DeviceHeader device={device} />
        <DeviceFrame name={name} kind={kind} scale={scale} />
        <DeviceControls device={device} />
      </Column>
      {DEVICE_PROFILES[kind].hasWatch && <PairedWatch name={name} />}
    </Row>
  );
}

/** The devices whose apps run in this page, side by side. */
export const DeviceStrip = observer(function DeviceStrip({
  width,
}: {
  readonly width: number;
}): ReactNode {
  const styles = useStyles();
  const devices = useLab().state.devices.filter(({ host }) => host === 'lab-page');
  const scrollView = useRef<ScrollView>(null);
  const previousCount = useRef(devices.length);

  useEffect(() => {
    if (devices.length > previousCount.current)
      scrollView.current?.scrollToEnd({ animated: false });
    previousCount.current = devices.length;
  }, [devices.length]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {devices.map((device) => (
        <DeviceColumn key={device.name} device={device} scale={getFrameScale(devices, width)} />
      ))}
      {devices.length === 0 && (
        <EmptyState
          icon={Smartphone}
          title="No devices on this page"
          description="Choose a kind under “Add to the air”. It starts as a fresh install."
        />
      )}
    </ScrollView>
  );
});

const useStyles = createStyles((colors) => ({
  strip: { backgroundColor: colors.panel },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: DEVICE_GAP,
    paddingHorizontal: STRIP_PADDING,
    paddingVertical: SPACE.xs,
  },
  device: { height: '100%', gap: WATCH_GAP },
  column: { height: '100%', justifyContent: 'center' },
}));
