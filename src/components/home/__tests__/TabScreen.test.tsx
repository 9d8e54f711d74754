import { screen } from "@testing-library/react-native";

import { installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { setWindow } from "@/testing/setWindow";

import { TabScreen } from "../TabScreen";

installFakeTimers();

test.each([
  { width: 390, fontScale: 1, expectedLabel: "English" },
  { width: 320, fontScale: 1, expectedLabel: "EN" },
  { width: 390, fontScale: 2, expectedLabel: "EN" },
])(
  "the language picker shows $expectedLabel at width $width and font scale $fontScale",
  async ({ expectedLabel, ...metrics }) => {
    setWindow(metrics);
    await renderScreen(() => <TabScreen title="Saved">{null}</TabScreen>);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);
