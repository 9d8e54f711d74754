import { useQuery } from "@tanstack/react-query";

import { FakeApi } from "@/testing/fakeApi";
import { advanceTime, installFakeTimers } from "@/testing/fakeTimers";
import { renderScreen } from "@/testing/renderScreen";
import { answerTermLookup } from "@/testing/termSummaryFactory";

import { useClipQuery } from "../clipQueries";
import { useTermLookup } from "../termQueries";

installFakeTimers();

test("the clip of a looked-up term needs no request of its own", async () => {
  const api = new FakeApi({ "/pronunciations": answerTermLookup });
  const onClip = jest.fn();
  function LookupScreen() {
    const lookUpTerms = useTermLookup();
    const lookup = useQuery({
      queryKey: ["lookup"],
      queryFn: () => lookUpTerms({ terms: ["schedule"], lang: "en" }),
    });
    onClip(useClipQuery(lookup.data?.[0]?.bestHit?.clipId).data?.id);
    return null;
  }
  await renderScreen(LookupScreen, { services: { httpAdapter: api.adapter } });
  await advanceTime(10);
  expect(onClip).toHaveBeenLastCalledWith("talk");
  expect(api.requests).toMatchObject([{ path: "/pronunciations" }]);
});
