import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, SPACE, StopIcon } from '../../ui';
import { useCommand } from '../shell/useCommand';
import { useServices } from '../shell/useServices';
import { useStartScan } from './useStartScan';

/** Follows the request, not the radio, so that a slow start can be canceled. */
export const ScanButton = observer(function ScanButton(): ReactNode {
  const { scanner } = useServices();
  const runCommand = useCommand();
  const startScan = useStartScan();
  return scanner.isRequested ? (
    <Button
      style={styles.button}
      label="Stop scan"
      icon={StopIcon}
      onPress={() => runCommand(() => scanner.stopScan())}
    />
  ) : (
    <Button
      style={styles.button}
      label="Start scan"
      icon={Play}
      variant="primary"
      onPress={startScan}
    />
  );
});

// Aligns the border with the panels below the header.
const styles = StyleSheet.create({ button: { marginRight: SPACE.sm } });
