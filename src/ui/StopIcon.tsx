import type { LucideIcon } from 'lucide-react-native';
import Square from 'lucide-react-native/icons/square';
import { forwardRef } from 'react';

/** Filled, because an outlined square beside a label reads as a checkbox. */
export const StopIcon: LucideIcon = forwardRef(function StopIcon(props, ref) {
  return <Square {...{ ...props, ref }} fill={props.color} viewBox="-3 -3 30 30" />;
});
