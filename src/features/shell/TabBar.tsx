import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ARROW_KEY_PROPS,
  createStyles,
  Icon,
  RADIUS,
  SPACE,
  Text,
  Touchable,
  useIsCompact,
} from '../../ui';

export const TABS: readonly { name: string; label: string; icon: LucideIcon }[] = [
  { name: 'beacons', label: 'Beacons', icon: RadioTower },
  { name: 'scan', label: 'Scan', icon: Radar },
  { name: 'monitoring', label: 'Monitoring', icon: MapPin },
  { name: 'log', label: 'Log', icon: ScrollText },
  { name: 'settings', label: 'Settings', icon: Settings },
];

const TAB_LIST_PROPS: ViewProps = {
  // On iOS the roles `tablist` and `tab` set no trait. Android rejects `tabbar`.
  ...(Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' }),
  ...ARROW_KEY_PROPS,
};

interface Props {
  readonly variant: 'bar' | 'rail';
  readonly selectedName: string | undefined;
  readonly onSelect: (name: string) => void;
}

export function TabBar({ variant, selectedName, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Five labels do not fit at large text sizes. The screen's title names the selected tab.
  const hasLabels = !useIsCompact();

  const tabs = TABS.map(({ name, label, icon }) => {
    const isSelected = name === selectedName;
    const color = isSelected ? 'accent' : 'textSecondary';
    return (
      <Touchable
        key={name}
        role="tab"
        accessibilityLabel={label}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        feedback="fade"
        style={[styles.tab, variant === 'bar' ? styles.barTab : styles.railTab]}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon icon={icon} color={color} />
        </View>
        {hasLabels && (
          <Text variant="tab" color={color}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  });

  if (variant === 'rail') {
    return (
      <View
        role="navigation"
        style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}
      >
        <ScrollView>
          <View aria-orientation="vertical" {...TAB_LIST_PROPS} style={styles.railTabs}>
            {tabs}
          </View>
        </ScrollView>
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View {...TAB_LIST_PROPS} style={styles.barTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.panel },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.panel },
  railTabs: { gap: SPACE.sm, padding: SPACE.xs, paddingTop: SPACE.sm },
  railTab: { paddingHorizontal: SPACE.md },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: SPACE.xs + 2 },
  indicator: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
