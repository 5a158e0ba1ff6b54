import type { ReactNode } from 'react';

/** A CSS animation, because in a browser `Animated` renders every frame in JavaScript. */
export function Pulse({ children }: { readonly children: ReactNode }): ReactNode {
  return <div className="pulse">{children}</div>;
}
