import type { TextInputProps, ViewProps } from 'react-native';

type CreateKeyProps = (onKey: (() => void) | undefined) => ViewProps;

// iOS and Android handle the keys of a hardware keyboard themselves.
export const createSpaceKeyProps: CreateKeyProps = () => ({});
export const createEscapeKeyProps: CreateKeyProps = (onKey) => ({ onAccessibilityEscape: onKey });
export const ARROW_KEY_PROPS: ViewProps = {};

/**
 * The return key submits only if `enterKeyHint` says so. Otherwise it is Done and closes the
 * keyboard, which covers the rest of the form. iOS puts that key above a number pad.
 */
export function createEnterKeyProps(
  onSubmit: () => void,
  enterKeyHint: TextInputProps['enterKeyHint'],
): TextInputProps {
  if (enterKeyHint === undefined) return { enterKeyHint: 'done', submitBehavior: 'blurAndSubmit' };
  return { onSubmitEditing: () => onSubmit(), submitBehavior: 'submit' };
}
