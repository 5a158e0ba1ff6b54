import { ErrorScreen } from '../../features/shell/ErrorScreen';

export { TabsLayout as default } from '../../features/shell/TabsLayout';

// A layout's own boundary unmounts its navigator, and the router then starts again from "/".
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
