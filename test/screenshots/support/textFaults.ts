/** Runs in the page. Describes each text under `root` that is clipped, overflows, or wraps inside a word. */
export function findTextFaults(root: Element): string[] {
  const TOLERANCE_PIXELS = 1;
  /** A wider word, such as "Electrodomésticos" at 200%, does not fit beside a row's icon in any layout. */
  const MAX_WORD_PIXELS = innerWidth * 0.6;
  const ICON_GLYPH = /^\p{Private_Use}$/u;

  const isScrollContainer = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

  function findOverflow(element: HTMLElement): string | null {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    if (left < -TOLERANCE_PIXELS || right > innerWidth + TOLERANCE_PIXELS) return 'overflows the viewport';
    // The address of a policy page is the one text that is truncated by design.
    const isAddress =
      element.closest('[role="link"]') && getComputedStyle(element).textOverflow === 'ellipsis';
    if (!isAddress && element.scrollWidth > element.clientWidth + TOLERANCE_PIXELS) return 'is clipped';

    for (let parent = element.parentElement; parent && parent !== root; parent = parent.parentElement) {
      if (isScrollContainer(parent)) return null;
      if (getComputedStyle(parent).display === 'contents') continue;
      const box = parent.getBoundingClientRect();
      const overflow = Math.max(box.left - left, right - box.right, box.top - top, bottom - box.bottom);
      if (overflow > TOLERANCE_PIXELS) return `overflows its container by ${Math.round(overflow)} px`;
    }
    return null;
  }

  /** Text in too narrow a column wraps inside a word or an amount, and so does not overflow. */
  function findBrokenWord(element: HTMLElement): string | null {
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      for (const { 0: word, index } of node.data.matchAll(/[\p{Script=Latin}\d]+([.,]\d+)*/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const fragments = [...range.getClientRects()];
        const isBroken = new Set(fragments.map(({ top }) => top)).size > 1;
        const wordWidth = fragments.reduce((sum, { width }) => sum + width, 0);
        if (isBroken && wordWidth < MAX_WORD_PIXELS) return `wraps inside "${word}"`;
      }
    }
    return null;
  }

  /** A typed value can be scrolled, but a placeholder cannot. */
  function findClippedPlaceholder(input: HTMLInputElement): string | null {
    if (input.value !== '') return null;
    const context = new OffscreenCanvas(0, 0).getContext('2d')!;
    context.font = getComputedStyle(input).font;
    return context.measureText(input.placeholder).width > input.clientWidth ? 'is clipped' : null;
  }

  return [...root.querySelectorAll<HTMLElement>('[dir="auto"]')]
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => !ICON_GLYPH.test(element.textContent))
    .flatMap((element) => {
      const isInput = element instanceof HTMLInputElement;
      const fault = isInput
        ? findClippedPlaceholder(element)
        : (findOverflow(element) ?? findBrokenWord(element));
      return fault ? [`"${isInput ? element.placeholder : element.textContent}" ${fault}`] : [];
    });
}
