import {
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, PALETTES, Text } from '../../src/ui';
import { FLOOR_HEIGHT_M, FLOOR_WIDTH_M, getDistanceM, type Position } from '../air/floor';
import type { FloorStation } from './floorStations';

const KEY_STEP_M = 0.1;
const SHIFT_KEY_STEP_M = 0.5;
const KEY_DIRECTIONS: Partial<Record<string, Position>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

interface Props {
  readonly station: FloorStation;
  readonly selected: FloorStation;
  readonly getPointerPosition: (event: MouseEvent) => Position;
  readonly onSelect: () => void;
  readonly onMove: (position: Position) => void;
}

function describeStation({ name, position }: FloorStation, selected: FloorStation): string {
  const coordinates = `${position.x.toFixed(1)} m across, ${position.y.toFixed(1)} m down`;
  if (name === selected.name) return `${name}, ${coordinates}`;
  return `${name}, ${getDistanceM(position, selected.position).toFixed(2)} m from ${selected.name}`;
}

/** A DOM button, since React Native's responders offer neither pointer capture nor arrow keys. */
export function StationMarker(props: Props): ReactNode {
  const { station, selected, getPointerPosition, onSelect, onMove } = props;
  const { position, initial, signalLabel } = station;
  const styles = useStyles();
  const grabOffset = useRef<Position>({ x: 0, y: 0 });

  function startDrag(event: PointerEvent): void {
    const pointer = getPointerPosition(event);
    grabOffset.current = { x: position.x - pointer.x, y: position.y - pointer.y };
    event.currentTarget.setPointerCapture(event.pointerId);
    onSelect();
  }

  function continueDrag(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const pointer = getPointerPosition(event);
    onMove({ x: pointer.x + grabOffset.current.x, y: pointer.y + grabOffset.current.y });
  }

  function moveByKey(event: KeyboardEvent): void {
    const direction = KEY_DIRECTIONS[event.key];
    if (!direction) return;
    event.preventDefault();
    const stepM = event.shiftKey ? SHIFT_KEY_STEP_M : KEY_STEP_M;
    onMove({ x: position.x + direction.x * stepM, y: position.y + direction.y * stepM });
  }

  return (
    <button
      aria-label={describeStation(station, selected)}
      title={`${station.name}: drag, or use the arrow keys`}
      onFocus={onSelect}
      onClick={onSelect}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onKeyDown={moveByKey}
      style={{
        ...BUTTON_STYLE,
        left: `${(100 * position.x) / FLOOR_WIDTH_M}%`,
        top: `${(100 * position.y) / FLOOR_HEIGHT_M}%`,
      }}
    >
      {initial === null ? (
        <View style={styles.fixedBeacon} />
      ) : (
        <View style={[styles.device, signalLabel !== null && styles.broadcasting]}>
          <Text variant="monoStrong" color={signalLabel === null ? 'text' : 'onAccent'}>
            {initial}
          </Text>
        </View>
      )}
    </button>
  );
}

const BUTTON_STYLE: CSSProperties = {
  position: 'absolute',
  display: 'grid',
  placeContent: 'center',
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  margin: -MIN_TARGET_SIZE / 2,
  padding: 0,
  border: 0,
  background: 'none',
  outlineColor: PALETTES.display.text,
  cursor: 'grab',
  touchAction: 'none',
};

// The z-index lifts each shape above the transparent margin of an adjacent button.
const useStyles = createStyles((colors) => ({
  device: {
    zIndex: 1,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.highlight,
  },
  broadcasting: { borderColor: colors.accent, backgroundColor: colors.accent },
  fixedBeacon: {
    zIndex: 1,
    width: 11,
    height: 11,
    borderRadius: 2,
    backgroundColor: colors.accent,
    transform: [{ rotate: '45deg' }],
  },
}));
