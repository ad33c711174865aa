export function jumpToPix() {
  const panel = document.querySelector<HTMLElement>('.pix');
  panel?.focus({ preventScroll: true });
  panel?.scrollIntoView();
}
