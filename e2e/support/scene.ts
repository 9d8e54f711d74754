import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import path from "node:path";

import { SCREENSHOTS_DIRECTORY } from "../../dev/scripts/lib/environment";
import { expect, test, type AppFixtures } from "./fixtures";

/** Covers the app's own transitions, which run in JavaScript where Playwright cannot end them. */
const TRANSITION_DURATION_MS = 500;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

type SceneSetup = (fixtures: AppFixtures & { page: Page }) => Promise<void>;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page to merge the results of frames, and the app has none.
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

/** Declares a screenshot of the state that `setUpScene` leaves, in each variant. */
export function defineScene(name: string, setUpScene: SceneSetup): void {
  test(name, async ({ app, page, t }, { project }) => {
    await setUpScene({ app, page, t });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: path.join(SCREENSHOTS_DIRECTORY, `${name}.${project.name}.png`),
    });
    if (process.env.EARSHOT_AXE) {
      expect(await listAccessibilityViolations(page)).toEqual([]);
    }
  });
}
