import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { Row } from './Flex';
import { useFontScale } from './host/typography';
import { Icon } from './Icon';
import { useIsCompact } from './layout';
import { RowText } from './ListRow';
import { RADIUS, SPACE } from './theme/metrics';
import { TONE_COLORS, type Tone } from './theme/palettes';
import { useColors } from './theme/useColors';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** Below this width for the message, the actions move to a line of their own. */
const MIN_MESSAGE_WIDTH = 170;

interface Props {
  readonly title: string;
  readonly detail?: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  /** Buttons that resolve the condition. */
  readonly actions?: ReactNode;
  readonly onDismiss?: () => void;
}

/** A message that screen readers announce when it appears. */
export function Banner(props: Props): ReactNode {
  const { title, detail, tone = 'neutral', icon = TONE_ICONS[tone], actions, onDismiss } = props;
  const colors = useColors();
  const isCompact = useIsCompact();
  const fontScale = useFontScale();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <Row
      gap="none"
      align={isCompact ? 'flex-start' : 'center'}
      style={[
        styles.banner,
        { backgroundColor: colors[background], borderColor: `${colors[foreground]}55` },
      ]}
    >
      <Row fill wrap justify="flex-end" style={styles.content}>
        <Row
          role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
          align="flex-start"
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {!isCompact && (
            <View style={styles.icon}>
              <Icon icon={icon} size={18} color={foreground} />
            </View>
          )}
          <RowText title={title} subtitle={detail} />
        </Row>
        {actions}
      </Row>
      {onDismiss && <IconButton label="Dismiss" icon={X} onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS, borderWidth: 1, paddingRight: SPACE.xs },
  content: { padding: SPACE.md, paddingRight: SPACE.sm },
  message: { flexGrow: 1, flexShrink: 1 },
  icon: { paddingTop: 2 },
});
