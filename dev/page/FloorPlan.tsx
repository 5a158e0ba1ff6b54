import { observer } from 'mobx-react-lite';
import { useRef, useState, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FAR_THRESHOLD_M, NEAR_THRESHOLD_M } from '../../src/core/beacon/distance';
import { Display, PALETTES, Row, SectionLabel, SPACE, Text } from '../../src/ui';
import { clampToFloor, FLOOR_HEIGHT_M, FLOOR_WIDTH_M, type Position } from '../air/floor';
import { useLab } from '../client/LabProvider';
import { FloorDrawing } from './FloorDrawing';
import { listFloorStations, type FloorStation } from './floorStations';
import { StationLabel } from './StationLabel';
import { StationMarker } from './StationMarker';

type Move = Pick<FloorStation, 'name' | 'position'>;

/** Shows a move before the dev process confirms it, so that quick key presses add up. */
function useStations(): [FloorStation[], (move: Move) => void] {
  const { state, server } = useLab();
  const [pendingMove, setPendingMove] = useState<Move | null>(null);
  const stations = listFloorStations(state).map((station) =>
    station.name === pendingMove?.name ? { ...station, ...pendingMove } : station,
  );

  function moveStation({ name, position }: Move): void {
    const move = { name, position: clampToFloor(position) };
    setPendingMove(move);
    void server.moveStation(name, move.position).then(() => {
      setPendingMove((latestMove) => (latestMove === move ? null : latestMove));
    });
  }
  return [stations, moveStation];
}

/** The room from above. Rings and distances are relative to the selected station. */
export const FloorPlan = observer(function FloorPlan(): ReactNode {
  const [stations, moveStation] = useStations();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const floor = useRef<HTMLDivElement>(null);
  const selected =
    stations.find(({ name }) => name === selectedName) ??
    stations.find(({ isScanning }) => isScanning) ??
    stations[0];

  function getPointerPosition({ clientX, clientY }: MouseEvent): Position {
    if (!floor.current) throw new Error('The floor plan is not mounted');
    const { left, top, width } = floor.current.getBoundingClientRect();
    const metersPerPixel = FLOOR_WIDTH_M / width;
    return { x: (clientX - left) * metersPerPixel, y: (clientY - top) * metersPerPixel };
  }

  return (
    <Display role="region" aria-label="Floor plan" graticule={false} style={styles.display}>
      <Row justify="space-between" gap="xs" wrap style={styles.legend}>
        <SectionLabel>Floor plan</SectionLabel>
        <Text variant="caption" color="textSecondary">
          Rings: Near from {NEAR_THRESHOLD_M} m, Far from {FAR_THRESHOLD_M} m
        </Text>
      </Row>
      <div
        ref={floor}
        style={{ position: 'relative', aspectRatio: FLOOR_WIDTH_M / FLOOR_HEIGHT_M }}
      >
        <FloorDrawing
          stations={stations}
          center={selected?.position}
          // A click on the floor is the alternative to dragging that WCAG 2.5.7 requires.
          onClick={(event) =>
            selected && moveStation({ name: selected.name, position: getPointerPosition(event) })
          }
        />
        {selected &&
          stations.map((station) => (
            <StationLabel
              key={station.name}
              station={station}
              stations={stations}
              selected={selected}
            />
          ))}
        {selected &&
          stations.map((station) => (
            <StationMarker
              key={station.name}
              station={station}
              selected={selected}
              getPointerPosition={getPointerPosition}
              onSelect={() => setSelectedName(station.name)}
              onMove={(position) => moveStation({ name: station.name, position })}
            />
          ))}
      </div>
    </Display>
  );
});

const styles = StyleSheet.create({
  display: { padding: 0 },
  legend: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: PALETTES.display.hairline,
  },
});
