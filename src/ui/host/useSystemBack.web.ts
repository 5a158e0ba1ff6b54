/** A browser has no hardware back button and no swipe gesture. */
export const useSystemBack: (onBack: (() => void) | undefined) => void = () => undefined;
