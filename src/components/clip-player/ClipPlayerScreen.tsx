import { useTranslation } from "react-i18next";

import { AccentChips } from "@/components/search/AccentChips";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { resolveAccent, type AccentFilter } from "@/domain/languages";
import type { ScreenProps } from "@/navigation/routes";

import { ClipPlayerSkeleton } from "./ClipPlayerSkeleton";
import { HitPlayer } from "./HitPlayer";
import { NoClipsYet } from "./NoClipsYet";
import { useHitList } from "./useHitList";
import { useSearchMetering } from "./useSearchMetering";

type Props = ScreenProps<"ClipPlayer">;

export function ClipPlayerScreen(props: Props) {
  const { term, lang, clipId } = props.route.params;
  // `navigate` can give an open screen another term, which must not inherit this one's state.
  return <SearchResults key={[lang, term, clipId].join("/")} {...props} />;
}

function SearchResults({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { term, lang, accent, clipId, isMetered = false } = route.params;
  const request = { term, lang, accent };
  const accentFilter = accent ?? "all";
  const setAccentFilter = (filter: AccentFilter) =>
    navigation.setParams({ accent: resolveAccent(lang, filter) });
  const { list, otherAccents, isError, retry } = useHitList(request);
  const hasHits = list !== undefined && list.hits.length > 0;
  const isLoading = list === undefined && !isError;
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
          accentChoice={hasAccents ? { value: accentFilter, onChange: setAccentFilter } : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen hasBottomInset={!isLoading}>
      <ScreenHeader
        isTargetLanguage
        title={term}
        subtitle={isLoading ? t("common.loading") : undefined}
      />
      {list ? (
        <ScrollBody>
          {accent && <AccentChips value={accentFilter} onChange={setAccentFilter} />}
          <NoClipsYet {...request} otherAccents={otherAccents} onSelectAccent={setAccentFilter} />
        </ScrollBody>
      ) : isError ? (
        <ScrollBody>
          <OfflineState onRetry={retry} />
        </ScrollBody>
      ) : (
        <ClipPlayerSkeleton />
      )}
    </Screen>
  );
}
