import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { getButton } from "./controls";
import { openLab } from "./lab";

/** 500 words. The sample clips cover some of its hard words, and the rest have no clip. */
export const TALK = `Good morning, and thank you for coming. Last spring our small team left Worcestershire with a van, a map and far too much quinoa. We wanted to learn why some villages keep their shops while others lose them. Nobody gave us a plan, so we simply drove west and asked everyone we met.

The first person who stopped to talk was Siobhan Nguyen, an entrepreneur who runs a bakery beside the river. She told us that bread was never the real business. “People come for the news,” she said, “and they feel bad if they leave with empty hands.” While she spoke, a squirrel walked in through the open door and nobody looked up. It came every day, and it was treated like any other customer.

That answer became the epitome of our whole trip. In every town the story was the same. The shops that survived were not the cheapest, and they were certainly not the most modern. They were the places where somebody knew your name, asked about your mother and noticed when you had not been in for a week.

We kept a strict schedule. Each morning we counted the people who walked down the main street, and each afternoon we sat in a kitchen and listened. By the end of the summer we had filled nine books with notes. Some of them are hard to read, because the rain was ubiquitous and the roof of the van had a hole in it.

So what did we find? First, a village needs one room that belongs to everybody. It can be a hall, a church or the back of a garage, but the key must be easy to borrow. Second, it needs a reason to meet that has nothing to do with money. A choir works well, and so does a football team that never wins. Third, it needs one person who is willing to be a little annoying.

That person is the one who knocks on your door when you would rather stay at home. We met a retired colonel who had done this for thirty years. He remembered every birthday, and he made sure that no one ate alone in winter. When we asked him for his secret, he laughed and said that he was simply bored.

I do not want to make this sound easy. Many of the places we visited are still losing their young people, and kindness alone will not pay the rent. But the numbers surprised us. Where those three things were present, twice as many shops were still open after ten years, and the school was usually open too.

So here is what I am asking of you today. Go home, find that room and ask who has the key. Think of one reason to open it next month. Then knock on five doors, even if it feels strange, and invite the people who answer. You may be turned away, but you will probably be offered some tea. Thank you.`;

export async function openComparison(page: Page, t: TFunction, term: string) {
  await openLab(page, t, term);
  await getButton(page, t("practice.compare.title")).click();
  await getButton(page, t("practice.compare.record")).waitFor();
}

/** Starts a recording and waits until it is `durationSeconds` long. A word's limit is 8 s. */
export async function startRecording(page: Page, t: TFunction, durationSeconds = 2) {
  await getButton(page, t("practice.compare.record")).click();
  const countdown = t("practice.compare.secondsLeft", { seconds: 8 - durationSeconds });
  await page.waitForFunction((text) => document.body.innerText.includes(text), countdown);
}

/** Call before `app.open`. Chromium's prompt cannot be answered from a test. */
export async function rejectMicrophoneRequests(page: Page) {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("", "NotAllowedError"));
  });
}

export function getScriptField(page: Page, t: TFunction) {
  return page.getByRole("textbox", { name: t("practice.rehearse.scriptLabel") });
}

export async function pasteScript(page: Page, t: TFunction, script: string) {
  await page.getByRole("button", { name: t("practice.rehearse.title") }).click();
  await getScriptField(page, t).fill(script);
}

export async function findHardWords(page: Page, t: TFunction) {
  await getButton(page, t("practice.rehearse.findWords")).click();
}

/** Taps the main button of the picks step, whose label depends on the number of picks. */
export async function confirmPicks(page: Page, t: TFunction) {
  await page.getByText(t("practice.rehearse.usesOneSearch")).waitFor();
  await page.getByRole("button").last().click();
}

export async function openDrillOptions(page: Page, t: TFunction) {
  await getButton(page, t("practice.drill.title")).click();
}

export async function startDrill(page: Page, t: TFunction) {
  await getButton(page, t("practice.drill.start")).click();
}
