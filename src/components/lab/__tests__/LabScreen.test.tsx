import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Hit, Pronunciation } from "@/data/generated";
import { FakeMediaBackend } from "@/services/playback/__tests__/fakeMediaBackend";
import { createPlaybackService } from "@/services/playback/playbackService";
import { createClip, createHit } from "@/testing/clipFactory";
import { FakeApi, HttpFailure } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { createPronunciation, createVariant } from "@/testing/pronunciationFactory";
import { renderScreen } from "@/testing/renderScreen";

import { LabScreen } from "../LabScreen";

const PATH = "/pronunciation/en/schedule";
const US_VARIANT = createVariant("s k ɛ dʒ u l");
const UK_VARIANT = createVariant("ʃ ɛ d j uː l");

/** A speaker who holds the first phoneme for 600 ms, six times its typical duration. */
function createSpeakerHit(): Hit {
  const boundaries = [1000, 1600, 1700, 1800, 1900, 2000, 2100];
  const phonemes = UK_VARIANT.phonemes.map(({ symbol }, index) => ({
    symbol,
    startMs: boundaries[index]!,
    endMs: boundaries[index + 1]!,
  }));
  return { ...createHit(createClip("talk")), startMs: 1000, endMs: 2100, phonemes };
}

const press = (role: string, name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const getActiveChip = () => screen.getByRole("radio", { name: /^Sound \d/, checked: true });

async function renderLab(
  route: Pronunciation | ((params: any) => unknown),
  { isPro = true, params = {} } = {},
) {
  const backend = new FakeMediaBackend();
  const result = await renderScreen(LabScreen, {
    isPro,
    params: { word: "schedule", lang: "en", ...params },
    services: {
      httpAdapter: new FakeApi({ [PATH]: route }).adapter,
      playback: createPlaybackService(backend),
    },
  });
  await advanceTime(10);
  return { ...result, backend };
}

installFakeTimers();

it("names the stress of each syllable", async () => {
  await renderLab(createPronunciation());
  expect(screen.getByLabelText("sched, main stress")).toBeOnTheScreen();
  expect(screen.getByLabelText("ule, unstressed")).toBeOnTheScreen();
});

it("shows the first phoneme's example word", async () => {
  await renderLab(createPronunciation());
  expect(screen.getByText("As in ship")).toBeOnTheScreen();
});

it("moves both views and the instruction to a tapped phoneme", async () => {
  await renderLab(createPronunciation());
  await press("radio", "Sound 3 of 6: d");
  expect(screen.getByLabelText("Lips and teeth for d")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tongue position for d")).toBeOnTheScreen();
  expect(screen.getByText(/^Touch the tip of your tongue.*Use your voice\.$/)).toBeOnTheScreen();
});

it("follows the speaker's own phoneme timings", async () => {
  await renderLab(createPronunciation({ bestHit: createSpeakerHit() }));
  await press("button", "Play");
  await advanceTime(550);
  expect(getActiveChip()).toHaveAccessibleName(/ʃ$/);
  await advanceTime(230);
  expect(getActiveChip()).toHaveAccessibleName(/d$/);
});

it("slows the audio and the animation together", async () => {
  const hit = createSpeakerHit();
  const { backend } = await renderLab(createPronunciation({ bestHit: hit }));
  await press("switch", "Slow motion");
  await press("button", "Play");
  await advanceTime(1300);
  expect(backend.getEngine(hit.clip.videoUrl).rate).toBe(0.4);
  expect(getActiveChip()).toHaveAccessibleName(/ʃ$/);
});

it("stops the audio when a phoneme is tapped", async () => {
  const { backend } = await renderLab(createPronunciation({ bestHit: createSpeakerHit() }));
  await press("button", "Play");
  await press("radio", "Sound 3 of 6: d");
  await advanceTime(100);
  expect(backend.playingUrls).toEqual([]);
  expect(getActiveChip()).toHaveAccessibleName(/d$/);
});

it("does not play a British speaker under the US transcription", async () => {
  const bestHit = createSpeakerHit();
  const { services } = await renderLab(({ accent }) =>
    accent === "UK"
      ? createPronunciation({ bestHit })
      : createPronunciation({ bestHit, accent: "US", variants: [US_VARIANT] }),
  );
  expect(screen.getByRole("radio", { name: "British" })).toBeChecked();

  await press("radio", "American");
  await advanceTime(10);
  await press("button", "Play");

  expect(getActiveChip()).toHaveAccessibleName(/s$/);
  expect(screen.getByText("Synthetic voice")).toBeOnTheScreen();
  expect(services.speech.speak).toHaveBeenCalledWith("schedule", { locale: "en-US", rate: 1 });
});

it("animates a variant without a recording in silence", async () => {
  const { services } = await renderLab(createPronunciation({ variants: [UK_VARIANT, US_VARIANT] }));
  await press("radio", /^Pronunciation 2/);
  await press("button", "Play");
  await advanceTime(250);
  expect(getActiveChip()).toHaveAccessibleName(/k$/);
  expect(services.speech.speak).not.toHaveBeenCalled();
});

it("says that Australian English shows the British form", async () => {
  await renderLab(createPronunciation(), { params: { accent: "AU" } });
  expect(screen.getByText(/No Australian transcription/)).toBeOnTheScreen();
});

it("opens a synonym in another Lab", async () => {
  const { navigations } = await renderLab(createPronunciation());
  await press("tab", "Synonyms");
  await press("button", "agenda");
  expect(navigations).toMatchObject([{ name: "Lab", params: { word: "agenda", lang: "en" } }]);
});

it("shows a free user the definitions but not the animated views", async () => {
  await renderLab(createPronunciation(), { isPro: false });
  expect(screen.getByText("A plan of events")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Tongue position/)).toBeNull();
});

it("opens Paywall when a free user taps a phoneme", async () => {
  const { getCurrentRoute } = await renderLab(createPronunciation(), { isPro: false });
  await press("radio", "Sound 3 of 6: d");
  expect(getCurrentRoute()).toMatchObject({ name: "Paywall", params: { reason: "lab" } });
});

it.each([
  [400, "Nothing to pronounce"],
  [500, "You're offline"],
])("explains HTTP status %d", async (status, expectedTitle) => {
  await renderLab(() => {
    throw new HttpFailure(status);
  });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
