import { useState } from "react";

import { AccentChips } from "@/components/search/AccentChips";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { NoClipsYet } from "@/components/word-sheet/NoClipsYet";
import { resolveAccent, type AccentFilter } from "@/domain/languages";
import type { ScreenProps } from "@/navigation/routes";

import { AccentMenu } from "./AccentMenu";
import { ClipPlayerSkeleton } from "./ClipPlayerSkeleton";
import { HitPlayer } from "./HitPlayer";
import { useHitList } from "./useHitList";
import { useSearchMetering } from "./useSearchMetering";

export function ClipPlayerScreen({ route }: ScreenProps<"ClipPlayer">) {
  // `navigate` can give an open screen new parameters; that is a new search with its own state.
  return <SearchResults key={JSON.stringify(route.params)} {...route.params} />;
}

function SearchResults({
  term,
  lang,
  accent,
  clipId,
  isMetered = false,
}: ScreenProps<"ClipPlayer">["route"]["params"]) {
  const [accentFilter, setAccentFilter] = useState<AccentFilter>(accent ?? "all");
  const request = { term, lang, accent: resolveAccent(lang, accentFilter) };
  const { list, otherAccents, isError, retry } = useHitList(request);
  const hasHits = list !== undefined && list.hits.length > 0;
  const hasAccents = lang === "en";
  useSearchMetering(request, isMetered && hasHits);

  if (hasHits) {
    return (
      <Screen hasBottomInset={false}>
        <HitPlayer
          key={accentFilter}
          term={term}
          list={list}
          initialIndex={Math.max(
            0,
            list.hits.findIndex((hit) => hit.clipId === clipId),
          )}
          accentMenu={hasAccents && <AccentMenu value={accentFilter} onChange={setAccentFilter} />}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader isTargetLanguage title={term} />
      {list ? (
        <ScrollBody>
          {request.accent && <AccentChips value={accentFilter} onChange={setAccentFilter} />}
          <NoClipsYet {...request} otherAccents={otherAccents} />
        </ScrollBody>
      ) : isError ? (
        <OfflineState onRetry={retry} />
      ) : (
        <ClipPlayerSkeleton />
      )}
    </Screen>
  );
}
