import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatCount, formatDbm, formatSigned } from '../../core/common/text';
import { formatDuration } from '../../core/scenario/describe';
import type { Timeline } from '../../core/scenario/Timeline';
import { Column, createStyles, Text, useColors, useFontScale } from '../../ui';
import { createTrace, TRACE_HEIGHT, type Trace } from './timelineTrace';

const DIGIT_WIDTH = 8;
const LABEL_PADDING = 6;

interface TraceProps {
  readonly path: string;
  readonly width: number;
  readonly isDimmed?: boolean;
}

const TraceImage = memo(function TraceImage({ path, width, isDimmed }: TraceProps): ReactNode {
  const colors = useColors();
  const color = isDimmed ? colors.outline : colors.accent;
  return (
    <Svg width={width} height={TRACE_HEIGHT}>
      <Path
        d={path}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
        fill={color}
        fillOpacity={0.16}
      />
    </Svg>
  );
});

interface StepNumbersProps {
  readonly timeline: Timeline;
  readonly width: number;
}

/** Numbers the steps that are wide enough for it. */
const StepNumbers = memo(function StepNumbers({ timeline, width }: StepNumbersProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const widthPerMs = width / timeline.roundDurationMs;
  return (
    <View>
      {/* Gives the row the height of its absolutely positioned labels. */}
      <Text variant="monoCaption">{'\u00A0'}</Text>
      {timeline.steps.map(({ stepIndex, startMs, endMs }) => {
        const label = String(stepIndex + 1);
        const bounds = { left: startMs * widthPerMs, width: (endMs - startMs) * widthPerMs };
        if (bounds.width < label.length * DIGIT_WIDTH * fontScale + LABEL_PADDING) return null;
        return (
          <Text
            key={label}
            variant="monoCaption"
            color="textSecondary"
            style={[styles.stepNumber, bounds]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
});

function describeChart({ steps, roundDurationMs }: Timeline, { powerRange }: Trace): string {
  const summary = `Timeline of ${formatCount(steps.length, 'step')} over ${formatDuration(roundDurationMs)}`;
  if (!powerRange) return `${summary}, all silent`;
  return `${summary}, with measured power from ${formatSigned(powerRange.min)} to ${formatDbm(powerRange.max)}`;
}

interface Props {
  readonly timeline: Timeline;
  /** The played fraction of the round, or null while the scenario is not playing. */
  readonly progress: number | null;
}

export function TimelineChart({ timeline, progress }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const trace = useMemo(() => createTrace(timeline, width), [timeline, width]);
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={describeChart(timeline, trace)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        <TraceImage path={trace.path} width={width} isDimmed={progress !== null} />
        {progress !== null && (
          <View style={[styles.played, { width: progress * width }]}>
            <TraceImage path={trace.path} width={width} />
          </View>
        )}
      </View>
      <StepNumbers timeline={timeline} width={width} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { height: TRACE_HEIGHT, overflow: 'hidden' },
  // The right border is the playhead.
  played: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderRightWidth: 2,
    borderColor: colors.text,
  },
  stepNumber: { position: 'absolute', textAlign: 'center' },
}));
