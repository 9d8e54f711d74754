import { screen } from "@testing-library/react-native";

import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { setWindow } from "@/testing/setWindow";
import { getTypeStyle } from "@/theme/typography";

import { Headword } from "../Headword";

installFakeTimers();

test.each([
  { text: "Worcestershire", fontScale: 1, expectedVariant: "display" },
  { text: "internationalization committee", fontScale: 1, expectedVariant: "title" },
  { text: "Worcestershire", fontScale: 2, expectedVariant: "title" },
  { text: "internationalization", fontScale: 2, expectedVariant: "heading" },
] as const)(
  "$text has the $expectedVariant size at font scale $fontScale",
  async ({ text, fontScale, expectedVariant }) => {
    setWindow({ width: 390, fontScale });
    await renderScreen(() => <Headword text={text} />);
    expect(screen.getByText(text)).toHaveStyle({
      fontSize: getTypeStyle(expectedVariant).fontSize,
    });
  },
);
