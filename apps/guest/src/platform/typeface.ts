/**
 * The page starts in the system's font. Naming Poppins from the start would more than double the
 * first layout, and its files would share a slow network with the page.
 */
export async function loadTypeface(): Promise<void> {
  await Promise.allSettled(
    [400, 600].map((weight) => document.fonts.load(`${weight} 1em Poppins`)),
  );
  document.body.classList.add('font-brand');
}
