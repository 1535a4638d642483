/** Whether the server has a newer web build than this page, whose files are named by their contents. */
export async function isOutdated(): Promise<boolean> {
  const files = [...document.querySelectorAll('script[defer], link[rel=stylesheet]')]
    .map((element) => element.getAttribute('src') ?? element.getAttribute('href') ?? '')
    .filter((address) => address.startsWith('/_expo/'));
  const page = await fetch('/')
    .then((response) => response.text())
    .catch(() => '');
  // An outage's page, or a network's own, is no release.
  return page.includes('/_expo/') && files.some((address) => !page.includes(address));
}
