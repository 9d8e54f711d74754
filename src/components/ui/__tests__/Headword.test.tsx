import { screen } from "@testing-library/react-native";

import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { getTypeStyle } from "@/theme/typography";

import { Headword } from "../Headword";

installFakeTimers();

test.each([
  { text: "Worcestershire", expectedVariant: "display" },
  { text: "internationalization committee", expectedVariant: "title" },
  { text: "Donaudampfschifffahrtsgesellschaft", expectedVariant: "heading" },
] as const)("$text has the $expectedVariant size", async ({ text, expectedVariant }) => {
  await renderScreen(() => <Headword text={text} />);
  expect(screen.getByText(text)).toHaveStyle({ fontSize: getTypeStyle(expectedVariant).fontSize });
});

test("large text does not widen a word beyond its row", async () => {
  const availableWidth = 242;
  // In Chromium at the display size, read from a screenshot.
  const wordWidth = 171;
  await renderScreen(() => <Headword text="pneumonia" reservedWidth={350 - availableWidth} />);
  const { maxFontSizeMultiplier } = screen.getByText("pneumonia").props;
  expect(wordWidth * maxFontSizeMultiplier).toBeLessThanOrEqual(availableWidth);
});
