import { act } from "@testing-library/react-native";

import { FakeApi } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { answerTermLookup } from "@/testing/termSummaryFactory";

import { type Rehearsal, useRehearsal } from "../useRehearsal";

const LOOKUP_DURATION_MS = 5000;

installFakeTimers();

async function renderRehearsal(): Promise<() => Rehearsal> {
  const api = new FakeApi({
    "/common-words": { words: ["the"], guideTerms: [] },
    "/pronunciations": (params) =>
      new Promise((resolve) => setTimeout(resolve, LOOKUP_DURATION_MS, answerTermLookup(params))),
  });
  const useObservedRehearsal = jest.fn(useRehearsal);
  function RehearsalHost() {
    useObservedRehearsal();
    return null;
  }
  await renderScreen(RehearsalHost, { isPro: true, services: { httpAdapter: api.adapter } });
  return () => useObservedRehearsal.mock.results.at(-1)!.value;
}

test("a lookup that ends after the user went back does not leave the script", async () => {
  const getRehearsal = await renderRehearsal();
  act(() => getRehearsal().setScript("the schedule"));
  act(() => getRehearsal().picking.run());
  await advanceTime(50);
  act(() => getRehearsal().lookup.run());
  act(() => getRehearsal().goToPreviousStep());
  await advanceTime(2 * LOOKUP_DURATION_MS);
  expect(getRehearsal()).toMatchObject({ step: "script", summaries: [{ term: "schedule" }] });
});
