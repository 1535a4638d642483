/** Going back takes a moment, and an entry added meanwhile would be the one to go. */
let settled: Promise<unknown> = Promise.resolve();

/** Has the browser's Back call `onBack` and stay on the page, until the returned function is called. */
export function catchBack(onBack: () => void): () => void {
  let pressed = false;
  const listener = (): void => {
    pressed = true;
    onBack();
  };
  settled = settled.then(() => {
    history.pushState(history.state, '');
    addEventListener('popstate', listener, { once: true });
  });
  return () => {
    settled = settled.then(() => {
      if (pressed) return;
      removeEventListener('popstate', listener);
      history.back();
      return new Promise((resolve) => addEventListener('popstate', resolve, { once: true }));
    });
  };
}
