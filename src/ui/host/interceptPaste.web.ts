/**
 * Passes pasted text longer than `minLength` to `onPaste` instead of the focused input, until the
 * result is called. Laying out megabytes of text in a text area would freeze the page.
 */
export function interceptPaste(minLength: number, onPaste: (text: string) => void): () => void {
  function handlePaste(event: ClipboardEvent): void {
    const text = event.clipboardData?.getData('text/plain') ?? '';
    if (text.length <= minLength) return;
    event.preventDefault();
    onPaste(text);
  }
  document.addEventListener('paste', handlePaste);
  return () => document.removeEventListener('paste', handlePaste);
}
