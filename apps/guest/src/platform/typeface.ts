/** Where the rows in view begin. */
function rowPlaces(): string {
  return [...document.querySelectorAll('.item')]
    .map((row) => Math.round(row.getBoundingClientRect().top))
    .filter((top) => top < innerHeight)
    .join();
}

/**
 * The page starts in the system's font. Naming Poppins from the start would more than double the
 * first layout, and its files would share a slow network with the page.
 */
export async function loadTypeface(): Promise<void> {
  // The title is in the page's language, so only that language's script is fetched.
  await Promise.allSettled(
    [400, 600].map((weight) =>
      document.fonts.load(`${weight} 1em Poppins, PoppinsHindi`, document.title),
    ),
  );
  const { classList } = document.body;
  const before = rowPlaces();
  classList.add('font-brand');
  if (rowPlaces() === before) return;
  // A name that wraps anew would move rows under a finger, so the change waits until they move anyway.
  classList.remove('font-brand');
  addEventListener('scroll', () => classList.add('font-brand'), { once: true });
}
