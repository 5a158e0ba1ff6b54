import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { createFontStyle } from './host/typography';
import { markLeftToRight } from './markLeftToRight';
import type { ColorName } from './theme/palettes';
import { useColors } from './theme/useColors';

export const TEXT_STYLES = StyleSheet.create({
  title: createFontStyle('IBMPlexSans_600SemiBold', 22, 28),
  heading: createFontStyle('IBMPlexSans_600SemiBold', 17, 24),
  body: createFontStyle('IBMPlexSans_400Regular', 15, 22),
  bodyStrong: createFontStyle('IBMPlexSans_500Medium', 15, 22),
  caption: createFontStyle('IBMPlexSans_400Regular', 13, 18),
  captionStrong: createFontStyle('IBMPlexSans_500Medium', 13, 18),
  tab: createFontStyle('IBMPlexSans_500Medium', 11, 16),
  legend: {
    ...createFontStyle('IBMPlexSans_600SemiBold', 11, 16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  mono: createFontStyle('IBMPlexMono_400Regular', 15, 22),
  monoStrong: createFontStyle('IBMPlexMono_500Medium', 15, 22),
  monoCaption: createFontStyle('IBMPlexMono_400Regular', 13, 18),
  readout: createFontStyle('IBMPlexMono_500Medium', 28, 36),
});

interface Props extends TextProps {
  readonly variant?: keyof typeof TEXT_STYLES;
  readonly color?: ColorName;
  /** Makes the text a heading. A screen's title is level 1. */
  readonly headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  headingLevel,
  style,
  children,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...textProps}
      style={[TEXT_STYLES[variant], styles.text, { color: colors[color] }, style]}
    >
      {typeof children === 'string' ? markLeftToRight(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // Left-aligned also when a user's name is in a right-to-left script, so that rows stay in line.
  text: { flexShrink: 1, textAlign: 'left', maxWidth: '100%', minWidth: 0 },
});
