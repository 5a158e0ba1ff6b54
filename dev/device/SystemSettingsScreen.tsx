import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button, createStyles, Row, SPACE, Text } from '../../src/ui';
import type { DeviceState } from '../protocol';
import { SystemSettingsForm } from './SystemSettingsForm';

interface Props {
  readonly device: DeviceState;
  readonly onBack: () => void;
}

export function SystemSettingsScreen({ device, onBack }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Row justify="space-between" wrap>
        <Text variant="title" headingLevel={1}>
          System settings
        </Text>
        <Button label="Back to app" icon={ChevronLeft} onPress={onBack} />
      </Row>
      <SystemSettingsForm device={device} />
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { width: '100%', maxWidth: 560, alignSelf: 'center', gap: SPACE.xl, padding: SPACE.lg },
}));
