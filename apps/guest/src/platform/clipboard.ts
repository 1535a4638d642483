/**
 * Copies text, and says whether that worked. Plain HTTP has no `navigator.clipboard`, so there
 * the text is selected inside `holder` and copied from the selection. If that fails too, it stays
 * selected for the browser's own Copy.
 */
export async function copyText(text: string, holder: HTMLElement): Promise<boolean> {
  if (navigator.clipboard) {
    try {
      await navigator.clipboard.writeText(text);
      return true;
    } catch {
      // In-app browsers may refuse the permission and still copy a selection.
    }
  }
  const supplyText = (event: ClipboardEvent): void => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  getSelection()?.selectAllChildren(holder);
  document.addEventListener('copy', supplyText);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', supplyText);
  if (copied) getSelection()?.removeAllRanges();
  return copied;
}
