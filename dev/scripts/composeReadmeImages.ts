// Composes screenshots from `npm run screenshots` into phone frames, in docs/images.

import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";
import path from "node:path";

import { getLaunchOptions } from "../../e2e/support/chromium";
import { REPOSITORY_ROOT, SCREENSHOTS_DIRECTORY } from "./lib/environment";
import { runScript } from "./lib/runScript";

const SCREENSHOTS_BY_IMAGE = {
  overview: ["search.light", "clip-player.light", "lab.light", "chapter.light"],
  "more-screens": ["stories.light", "guides.light", "story-shadowing.dark", "word-sheet.arabic"],
};

/** The status bar and home indicator areas repeat the screenshot's first and last pixel rows. */
const STYLE = `
  main { display: inline-flex; gap: 24px; padding: 4px; }
  figure { margin: 0; width: 312px; border: 7px solid #16171D; border-radius: 42px;
    outline: 1px solid #5E6170; overflow: hidden; position: relative; }
  figure::before { content: ""; position: absolute; top: 8px; left: 116px; width: 80px;
    height: 20px; border-radius: 10px; background: #16171D; }
  img { display: block; width: 100%; }
  .inset { background: var(--screenshot) no-repeat; background-size: 100% 100000px; }
  .top { height: 32px; background-position: top; }
  .bottom { height: 18px; background-position: bottom; }`;

function renderFrame(screenshotName: string): string {
  const png = readFileSync(path.join(SCREENSHOTS_DIRECTORY, `${screenshotName}.png`));
  const url = `data:image/png;base64,${png.toString("base64")}`;
  return `
    <figure style="--screenshot: url(${url})">
      <div class="inset top"></div><img src="${url}"><div class="inset bottom"></div>
    </figure>`;
}

runScript(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const [imageName, screenshotNames] of Object.entries(SCREENSHOTS_BY_IMAGE)) {
      const frames = screenshotNames.map(renderFrame).join("");
      await page.setContent(`<style>${STYLE}</style><main>${frames}</main>`);
      await page.locator("main").screenshot({
        path: path.join(REPOSITORY_ROOT, "docs/images", `${imageName}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
});
