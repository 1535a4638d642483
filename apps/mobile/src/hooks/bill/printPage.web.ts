let frame: HTMLIFrameElement | undefined;

/** Prints from a frame of its own: expo-print's web build can only print the app itself. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  page.ariaHidden = 'true';
  page.onload = () => page.contentWindow?.print();
  page.srcdoc = html;
  document.body.append(page);
}
