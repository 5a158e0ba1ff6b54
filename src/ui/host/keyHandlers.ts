import type { ViewProps } from 'react-native';

type CreateKeyProps = (onKey: (() => void) | undefined) => ViewProps;

// iOS and Android map a hardware keyboard's Space and Escape keys to press and back themselves.
export const createSpaceKeyProps: CreateKeyProps = () => ({});
export const createEscapeKeyProps: CreateKeyProps = (onKey) => ({ onAccessibilityEscape: onKey });
