import type { ReactElement } from 'react';

const RING = <circle cx="12" cy="12" r="9" />;
const DOT = <circle cx="12" cy="12" r="1.5" fill="currentColor" />;
const PHONE = <rect x="7" y="3" width="10" height="18" rx="2" />;

/** Drawn after the meaning of the system symbols that the watchOS app uses. */
const ICON_SHAPES = {
  live: (
    <>
      {DOT}
      <path d="M8 8a6 6 0 0 0 0 8M16 8a6 6 0 0 1 0 8M5 5a10 10 0 0 0 0 14M19 5a10 10 0 0 1 0 14" />
    </>
  ),
  off: RING,
  empty: (
    <>
      {RING}
      <path d="M6 18 18 6" />
    </>
  ),
  phone: PHONE,
  unreachable: (
    <>
      {PHONE}
      <path d="m3 4 18 16" />
    </>
  ),
  start: <path d="M7 5v14l12-7z" fill="currentColor" />,
  stop: <rect x="6" y="6" width="12" height="12" fill="currentColor" />,
  immediate: (
    <>
      {RING}
      {DOT}
      <circle cx="12" cy="12" r="5.2" />
    </>
  ),
  near: (
    <>
      {RING}
      {DOT}
    </>
  ),
  far: <circle cx="12" cy="12" r="9" strokeDasharray="3 4.07" />,
  unknown: (
    <>
      {RING}
      <path d="M9.5 10a2.5 2.5 0 1 1 2.5 2.5v.5M12 16.5v.1" />
    </>
  ),
};

export type WatchIconName = keyof typeof ICON_SHAPES;

export function WatchIcon({ name }: { readonly name: WatchIconName }): ReactElement {
  return (
    <svg aria-hidden viewBox="0 0 24 24" className="watch-icon">
      {ICON_SHAPES[name]}
    </svg>
  );
}
