import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/App";
import { FakeRecorder } from "@/services/__tests__/fakeRecorder";
import type { Services } from "@/services/services";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { createSqlJsConnection } from "@/testing/sqlJsConnection";
import { createTestServices } from "@/testing/testServices";

const SEARCH_LINK = "earshot://search?q=water";
const SHEET_DURATION_MS = 100;

installFakeTimers();
beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(Linking.addEventListener).mockClear();
});

async function renderApp(overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

async function finishFirstRun() {
  fireEvent.press(await screen.findByRole("button", { name: "Start listening" }));
  await advanceTime(0);
}

async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

it("opens on Retry after the database failed to open", async () => {
  const openSqlConnection = jest
    .fn(createSqlJsConnection)
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await renderApp({ openSqlConnection });

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Which language are you learning?")).toBeOnTheScreen();
});

describe("a search link opens its term", () => {
  it("when it launched the first run", async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(SEARCH_LINK);
    await renderApp();
    await finishFirstRun();
    expect(await screen.findByRole("heading", { name: "water" })).toBeOnTheScreen();
  });

  it("when it arrived during the first run", async () => {
    await renderApp();
    await screen.findByText("Which language are you learning?");
    await openLink(SEARCH_LINK);
    await finishFirstRun();
    expect(await screen.findByRole("heading", { name: "water" })).toBeOnTheScreen();
  });

  it("when the app is already open", async () => {
    await renderApp();
    await finishFirstRun();
    await openLink(SEARCH_LINK);
    expect(await screen.findByRole("heading", { name: "water" })).toBeOnTheScreen();
  });
});

it("hides the screen from screen readers while a sheet is open", async () => {
  await renderApp();
  await finishFirstRun();

  fireEvent.press(await screen.findByRole("button", { name: /: English$/ }));
  await advanceTime(SHEET_DURATION_MS);

  expect(screen.getByRole("radio", { name: "French" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Settings" })).toBeNull();
});

it("gives the window the theme's background", async () => {
  const { systemAppearance } = await renderApp();
  await finishFirstRun();
  expect(systemAppearance.setBackgroundColor).toHaveBeenLastCalledWith("#F3F3F6");
});

it("deletes at launch the recording that a killed app left", async () => {
  const recorder = new FakeRecorder();
  recorder.fileUrls = ["file:///cache/recording-1.m4a"];
  await renderApp({ recorder });
  await screen.findByText("Which language are you learning?");
  expect(recorder.fileUrls).toEqual([]);
});
