/** The routes of the desktop host. */
export const HOST_PATHS = {
  /** Moves the secret from the URL's fragment to sessionStorage, then opens the app. */
  launch: '/host/launch',
  /** A WebSocket whose subprotocol is the secret: a browser can set no other handshake header. */
  radio: '/host/radio',
  token: '/host/token',
  systemSettings: '/host/system-settings',
} as const;

/** sessionStorage survives a reload and, unlike a cookie, is not shared with other ports. */
export const SECRET_STORAGE_KEY = 'hostSecret';
