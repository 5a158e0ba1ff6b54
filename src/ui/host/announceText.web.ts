/** A browser has no such call: it speaks the content of live regions. */
export const announceText: (text: string) => void = () => undefined;
