import { setWindow } from "@/testing/setWindow";

// React Native's mock reports a width of 750 and a font scale of 2.
beforeEach(() => setWindow({ width: 390, fontScale: 1 }));

// Mocks of native modules, which do not exist in Node. Everything else runs unmocked.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-audio", () => jest.requireActual("./mocks/expoAudio"));
jest.mock("expo-video", () => jest.requireActual("./mocks/expoVideo"));

// FlashList renders no rows until it has measured a non-zero layout.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// A mocked scroll view has no native handle, which the bottom sheet warns about.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
