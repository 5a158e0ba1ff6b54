import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from './host/typography';
import type { ColorName } from './theme/palettes';
import { useColors } from './theme/useColors';

const MAX_ICON_SCALE = 1.4;

interface Props {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the text beside it, or the label of its control, carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
}: Props): ReactNode {
  const colors = useColors();
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <Glyph size={Math.round(size * scale)} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
});
