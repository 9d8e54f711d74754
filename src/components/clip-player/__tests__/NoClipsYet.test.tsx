import { fireEvent, screen } from "@testing-library/react-native";

import { FakeApi } from "@/testing/fakeApi";
import { installFakeTimers } from "@/testing/fakeTimers";
import { createDefinition, createPronunciation } from "@/testing/pronunciationFactory";
import { renderScreen } from "@/testing/renderScreen";

import { NoClipsYet } from "../NoClipsYet";

function renderNoClips(onSelectAccent = jest.fn()) {
  const api = new FakeApi({
    "/pronunciation/en/shedule": createPronunciation({ isEstimated: true }),
    "/suggestions": { results: [{ word: "schedule", clipCount: 3, suggestionKind: "spelling" }] },
  });
  const otherAccents = [{ accent: "UK" as const, count: 2 }];
  return renderScreen(
    () => (
      <NoClipsYet
        term="shedule"
        lang="en"
        accent="US"
        otherAccents={otherAccents}
        onSelectAccent={onSelectAccent}
      />
    ),
    { services: { httpAdapter: api.adapter } },
  );
}

installFakeTimers();

it("marks a rule-based pronunciation as estimated", async () => {
  await renderNoClips();
  expect(await screen.findByText("Estimated from the spelling")).toBeOnTheScreen();
});

it("defines a word that has no clips", async () => {
  const definitions = [createDefinition("A timetable")];
  const api = new FakeApi({ "/pronunciation/en/rota": createPronunciation({ definitions }) });
  await renderScreen(() => <NoClipsYet term="rota" lang="en" onSelectAccent={jest.fn()} />, {
    services: { httpAdapter: api.adapter },
  });
  expect(await screen.findByText("A timetable")).toBeOnTheScreen();
});

it("searches for a spelling correction", async () => {
  const { navigations } = await renderNoClips();
  fireEvent.press(await screen.findByRole("button", { name: "schedule, 3 clips" }));
  expect(navigations).toMatchObject([{ name: "ClipPlayer", params: { term: "schedule" } }]);
});

it("offers the accents that have clips", async () => {
  const onSelectAccent = jest.fn();
  await renderNoClips(onSelectAccent);
  await screen.findByText("Did you mean");
  fireEvent.press(screen.getByRole("button", { name: "British, 2 clips" }));
  expect(onSelectAccent).toHaveBeenCalledWith("UK");
});

it("suggests a sound-alike from another accent when the filtered accent has none", async () => {
  const soundAlike = { word: "weather", clipCount: 2, suggestionKind: "soundAlike" };
  const api = new FakeApi({
    "/suggestions": ({ accent }) => ({ results: accent ? [] : [soundAlike] }),
  });
  const { navigations } = await renderScreen(
    () => <NoClipsYet term="whether" lang="en" accent="AU" onSelectAccent={jest.fn()} />,
    { services: { httpAdapter: api.adapter } },
  );
  fireEvent.press(await screen.findByRole("button", { name: "weather, 2 clips" }));
  expect(navigations).toMatchObject([{ params: { term: "weather", accent: undefined } }]);
});
