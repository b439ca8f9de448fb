import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. Multiplies the font size and line height of every text and input by `fontScale`, within the
 * limits that React Native would apply.
 */
function scaleRenderedText(fontScale: number) {
  const scaledValues = {
    fontSize: new WeakMap<HTMLElement, string>(),
    lineHeight: new WeakMap<HTMLElement, string>(),
  };

  /** react-native-web does not forward the scaling props to the DOM, so they are read from React's tree. */
  function getMultiplier(element: HTMLElement): number {
    const [, elementFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
    for (let fiber: ReactFiber | null = elementFiber; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return Math.min(fontScale, props.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleText(element: HTMLElement) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (element.style[property] === scaledValues[property].get(element)) continue;
      const pixels = parseFloat(getComputedStyle(element)[property]);
      // A line height of `normal` follows the font size.
      if (!Number.isNaN(pixels)) element.style[property] = `${pixels * getMultiplier(element)}px`;
      scaledValues[property].set(element, element.style[property]);
    }
  }

  // react-native-web sets `dir="auto"` on each Text and TextInput.
  const scaleAllText = () => document.querySelectorAll<HTMLElement>('[dir="auto"]').forEach(scaleText);
  new MutationObserver(scaleAllText).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

/** Stands in for the OS font scale, which a browser does not have. Call it before the page loads. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleRenderedText, fontScale);
  // Layouts read `useWindowDimensions().fontScale`, which is the literal 1 in react-native-web.
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}
