/** Runs in the page. Resolves when images have loaded and nothing under `root` has changed for three frames. */
export async function waitForStableLayout(root: Element) {
  const describeLayout = () =>
    JSON.stringify(
      [...root.querySelectorAll('[dir="auto"], img')].map((element) => element.getBoundingClientRect()),
    );
  const isLoading = () =>
    document.fonts.status === 'loading' || [...document.images].some((image) => !image.complete);

  // A lazy image outside the viewport would never complete.
  for (const image of document.images) image.loading = 'eager';

  let previousLayout = '';
  for (let stableFrameCount = 0; stableFrameCount < 3;) {
    await new Promise(requestAnimationFrame);
    const layout = describeLayout();
    stableFrameCount = layout === previousLayout && !isLoading() ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}

/** Runs in the page. Scrolls to the top, and returns the height in pixels of the content that is then out of view. */
export function resetScroll(root: Element): number {
  const scrollContainers = [...root.querySelectorAll('div')].filter(
    (element) =>
      element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
  for (const container of scrollContainers) container.scrollTop = 0;
  return Math.max(
    0,
    ...scrollContainers.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
  );
}
