import type { ViewProps } from 'react-native';

type CreateKeyProps = (onKey: (() => void) | undefined) => ViewProps;

// iOS and Android handle the keys of a hardware keyboard themselves.
export const createSpaceKeyProps: CreateKeyProps = () => ({});
export const createEscapeKeyProps: CreateKeyProps = (onKey) => ({ onAccessibilityEscape: onKey });
export const ARROW_KEY_PROPS: ViewProps = {};
