import type { Page } from "@playwright/test";

type FontScalingProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { type: unknown; return: Fiber | null; memoizedProps: FontScalingProps | null };

const BUNDLE_URL_PATTERN = "**/_expo/static/js/web/index-*.js";
/** What react-native-web's `Dimensions` always reports. */
const DEFAULT_FONT_SCALE_SOURCE = "fontScale: 1,";

/** Runs in the page. `text-size-adjust` scales font size and line height, and is inherited. */
function scaleTextElements(fontScale: number): void {
  /** react-native-web drops the scaling props, so they are read from the components above `element`. */
  function findElementScale(element: HTMLElement): number | undefined {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return undefined;
  }

  function scaleElement(element: HTMLElement): void {
    const scale = element === document.body ? fontScale : findElementScale(element);
    if (scale) element.style.setProperty("text-size-adjust", `${scale * 100}%`);
  }

  new MutationObserver((mutations) => {
    for (const node of mutations.flatMap(({ addedNodes }) => [...addedNodes])) {
      if (node instanceof HTMLElement) {
        [node, ...node.querySelectorAll<HTMLElement>("*")].forEach(scaleElement);
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Simulates the phone's text size setting, which react-native-web ignores. Chromium applies
 * `text-size-adjust` only in a context with `isMobile`.
 */
export async function simulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleTextElements, fontScale);
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replaceAll(DEFAULT_FONT_SCALE_SOURCE, `fontScale: ${fontScale},`),
    });
  });
}
