export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const MIN_TARGET_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 840;

/** Keeps lines readable in a wide window. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 760, alignSelf: 'center' } as const;
