import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { Column, Row } from './Flex';
import { createEnterKeyProps } from './host/keyHandlers';
import { Icon } from './Icon';
import { Text, TEXT_STYLES } from './Text';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './theme/metrics';
import { createStyles, useColors } from './theme/useColors';
import { useAnnouncement } from './useAnnouncement';

const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

const ASCII = { ...VERBATIM, keyboardType: Platform.select({ ios: 'ascii-capable' as const }) };

const INPUT_PROPS_BY_KIND = {
  text: { autoComplete: 'off' },
  code: ASCII,
  // A UUID is wider than most phones.
  uuid: { ...ASCII, multiline: true },
  integer: { ...VERBATIM, inputMode: 'numeric' },
  decimal: { ...VERBATIM, inputMode: 'decimal' },
  // The number pads of iOS have no minus key.
  signed: {
    ...VERBATIM,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const),
  },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  oneTimeCode: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  /** Chooses the keypad and the typeface. */
  readonly kind?: keyof typeof INPUT_PROPS_BY_KIND;
  readonly hint?: string;
  readonly error?: string;
  /** A unit or a derived value, at the end of the input. */
  readonly suffix?: string;
  /** Called for Enter. On a phone, only if `enterKeyHint` is set. */
  readonly onSubmit?: () => void;
  readonly ref?: Ref<TextInput>;
}

/** An announced error, with an icon. */
export function ErrorText({ children }: { readonly children: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(children);
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <View style={styles.errorIcon}>
        <Icon icon={CircleAlert} size={15} color="danger" />
      </View>
      <Text variant="caption" color="danger">
        {children}
      </Text>
    </Row>
  );
}

export function TextField({
  label,
  kind = 'text',
  hint,
  error,
  suffix,
  onSubmit,
  onFocus,
  onBlur,
  style,
  ...otherProps
}: TextFieldProps): ReactNode {
  const inputProps = { ...INPUT_PROPS_BY_KIND[kind], ...otherProps };
  const styles = useStyles();
  const colors = useColors();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const hasDescription = Boolean(error ?? hint);
  const font = kind === 'text' || kind === 'email' ? TEXT_STYLES.body : TEXT_STYLES.mono;
  return (
    <Column gap="xs">
      <Text variant="captionStrong" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={hasDescription ? descriptionId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...(onSubmit && createEnterKeyProps(onSubmit, inputProps.enterKeyHint))}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[font, styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix !== undefined && (
          <Text variant="monoCaption" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      {hasDescription && (
        <View id={descriptionId}>
          {error ? (
            <ErrorText>{error}</ErrorText>
          ) : (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    color: colors.text,
    // With a line height, iOS draws an input's text off center.
    lineHeight: undefined,
    // The box draws the focus ring, so that it surrounds the suffix too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top', paddingTop: SPACE.md, paddingBottom: SPACE.md },
  suffix: { flexShrink: 0, paddingRight: SPACE.md },
  errorIcon: { paddingTop: 2 },
}));
