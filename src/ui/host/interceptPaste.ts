/** React Native has no paste event: pasted text arrives through `onChangeText`. */
export const interceptPaste: (
  minLength: number,
  onPaste: (text: string) => void,
) => (() => void) | undefined = () => undefined;
