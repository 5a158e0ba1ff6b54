import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  describeStep,
  describeStepPower,
  formatDuration,
  getStepTitle,
} from '../../core/scenario/describe';
import type { StoredScenario, StoredStep } from '../../core/scenario/ScenarioStore';
import {
  Badge,
  Column,
  createStyles,
  Icon,
  IconButton,
  Row,
  SPACE,
  Text,
  Touchable,
  useConfirm,
} from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { getStepHref } from './routes';

interface StepProps {
  readonly scenario: StoredScenario;
  readonly step: StoredStep;
  readonly stepNumber: number;
}

function StepActions({ scenario, step, stepNumber }: StepProps): ReactNode {
  const { scenarioStore } = useServices();
  const runCommand = useCommand();
  const confirm = useConfirm();
  const styles = useStyles();
  const moveStep = (offset: number): void =>
    runCommand(() => scenarioStore.moveStep(scenario.id, step.key, offset));

  async function deleteStep(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete step ${stepNumber}?`,
      message: describeStep(step),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await scenarioStore.deleteStep(scenario.id, step.key);
  }

  return (
    <Row justify="flex-end" wrap style={styles.actions}>
      <IconButton
        label="Move up"
        icon={ArrowUp}
        disabled={stepNumber === 1}
        onPress={() => moveStep(-1)}
      />
      <IconButton
        label="Move down"
        icon={ArrowDown}
        disabled={stepNumber === scenario.steps.length}
        onPress={() => moveStep(1)}
      />
      <IconButton
        label="Duplicate step"
        icon={CopyPlus}
        onPress={() => runCommand(() => scenarioStore.duplicateStep(scenario.id, step))}
      />
      <IconButton
        label="Delete step"
        icon={Trash}
        color="danger"
        onPress={() => runCommand(deleteStep)}
      />
    </Row>
  );
}

interface Props extends StepProps {
  readonly isCurrent: boolean;
  readonly isExpanded: boolean;
  /** Called with null to collapse the row. */
  readonly onExpand: (stepKey: number | null) => void;
}

export const StepRow = memo(function StepRow({
  isCurrent,
  isExpanded,
  onExpand,
  ...stepProps
}: Props): ReactNode {
  const { scenario, step, stepNumber } = stepProps;
  const styles = useStyles();
  const title = getStepTitle(step);
  const details = [formatDuration(step.seconds * 1000), describeStepPower(step)].filter(Boolean);
  return (
    <View style={isCurrent && styles.current}>
      <Row gap="none" align="stretch">
        <Touchable
          accessibilityLabel={`${stepNumber} ${title}${isCurrent ? ' Now' : ''}, ${details.join(', ')}`}
          onPress={() => router.navigate(getStepHref(scenario.id, stepNumber))}
          feedback={isCurrent ? 'fade' : 'highlight'}
          style={styles.summary}
        >
          <Text variant="monoCaption" color="textSecondary" style={styles.stepNumber}>
            {stepNumber}
          </Text>
          <Column gap="none" fill>
            <Row wrap>
              <Text variant="bodyStrong" color={step.beacon ? 'text' : 'textSecondary'}>
                {title}
              </Text>
              {isCurrent && <Badge label="Now" icon={Play} tone="accent" />}
            </Row>
            <Text variant="monoCaption" color="textSecondary">
              {details.join(' · ')}
            </Text>
          </Column>
        </Touchable>
        <Touchable
          accessibilityLabel={`Actions for step ${stepNumber}`}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : step.key)}
          style={styles.toggle}
        >
          <Icon icon={isExpanded ? X : Ellipsis} />
        </Touchable>
      </Row>
      {isExpanded && <StepActions {...stepProps} />}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  current: { backgroundColor: colors.accentSurface },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
  },
  stepNumber: { flexShrink: 0, minWidth: SPACE.lg },
  toggle: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.lg },
  actions: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
}));
