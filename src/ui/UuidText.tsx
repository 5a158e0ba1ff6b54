import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const FEEDBACK_DURATION_MS = 2_000;

/** A full UUID under its legend. A tap copies it. */
export function UuidText({ uuid }: { readonly uuid: string }): ReactNode {
  const [feedback, setFeedback] = useState<'Copied' | 'Could not copy' | null>(null);
  const isCopied = feedback === 'Copied';
  const color = isCopied ? 'accent' : 'textSecondary';
  useAnnouncement(feedback);
  useEffect(() => {
    if (!feedback) return;
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  async function copyUuid(): Promise<void> {
    const hasCopied = await setStringAsync(uuid).catch(() => false);
    setFeedback(hasCopied ? 'Copied' : 'Could not copy');
  }

  return (
    <Touchable
      accessibilityLabel={`UUID ${uuid}, copy`}
      onPress={() => void copyUuid()}
      feedback="fade"
      style={styles.target}
    >
      <Column gap="none" fill>
        <Text variant="legend" color={color} aria-live="polite">
          {feedback ?? 'UUID'}
        </Text>
        <Text variant="monoCaption">{uuid}</Text>
      </Column>
      <Icon icon={isCopied ? Check : Copy} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, borderRadius: RADIUS },
});
