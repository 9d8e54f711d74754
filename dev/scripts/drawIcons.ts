// Draws the app icon, its Android variants, the splash image and the favicon into assets/images.

import { chromium } from "@playwright/test";
import path from "node:path";

import { getLaunchOptions } from "../../e2e/support/chromium";
import { REPOSITORY_ROOT } from "./lib/environment";
import { runScript } from "./lib/runScript";

const CANVAS_SIZE = 1024;
const WHITE = "#FFFFFF";
const HIGHLIGHT = "#FFD84D";
/** Android launchers may mask all but a central circle of 61% of an adaptive icon's width. */
const ADAPTIVE_ICON_SCALE = 0.7;

/** An ear around a play symbol, with sound waves arriving at it. */
function drawLogo(accentColor: string, scale = 1): string {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)"
       fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path stroke="${WHITE}" stroke-width="68"
        d="M392 410C392 298 478 220 586 220C700 220 786 306 786 418C786 528 722 568 684 624
           C646 680 648 804 540 804C494 804 462 780 446 746"/>
      <path fill="${accentColor}" stroke="${accentColor}" stroke-width="40"
        d="M540 362L664 436L540 510Z"/>
      <g stroke="${accentColor}" stroke-width="44">
        <path d="M340 512Q392 590 340 668"/>
        <path d="M244 548Q270 590 244 632"/>
      </g>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="0.4" y2="1">
      <stop stop-color="#5868E6"/><stop offset="1" stop-color="#333FA8"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

const ROUNDED_ICON = drawBackground(228) + drawLogo(HIGHLIGHT);

const IMAGES = [
  { name: "icon", size: 1024, content: drawBackground(0) + drawLogo(HIGHLIGHT) },
  { name: "adaptive-icon", size: 1024, content: drawLogo(HIGHLIGHT, ADAPTIVE_ICON_SCALE) },
  { name: "monochrome-icon", size: 1024, content: drawLogo(WHITE, ADAPTIVE_ICON_SCALE) },
  { name: "splash-icon", size: 512, content: drawBackground(512) + drawLogo(HIGHLIGHT, 0.9) },
  { name: "favicon", size: 96, content: ROUNDED_ICON },
];

runScript(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, content } of IMAGES) {
    await page.setContent(
      `<svg width="${size}" height="${size}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`,
    );
    await page.locator("svg").screenshot({
      path: path.join(REPOSITORY_ROOT, "assets/images", `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
});
