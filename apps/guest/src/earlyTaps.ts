// A script of its own, ahead of the markup. On a slow network the page shows before its main script
// has arrived; a button pressed meanwhile shows that it is waiting, and is pressed again after.

function holdTap(event: MouseEvent): void {
  const button = (event.target as Element).closest('button');
  if (!button) return;
  event.preventDefault();
  button.dataset.waiting = '';
}

addEventListener('click', holdTap);
addEventListener('page-ready', () => {
  removeEventListener('click', holdTap);
  for (const button of document.querySelectorAll<HTMLElement>('[data-waiting]')) {
    delete button.dataset.waiting;
    button.click();
  }
});
