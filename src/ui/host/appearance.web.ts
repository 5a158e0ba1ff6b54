import './browser.css';

/** Makes what the browser draws (scroll bars, the focus ring) follow the app's theme. */
export function applyColorScheme(theme: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
