import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { TabScreen } from "@/components/home/TabScreen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { SearchRequest } from "@/data/clipQueries";
import { resolveAccent } from "@/domain/languages";
import { isTermTooLong, MAX_QUERY_LENGTH, parseSearchTerm } from "@/domain/termMatching";
import { useSetting } from "@/hooks/useSettings";
import { useSubmitSearch } from "@/hooks/useSubmitSearch";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { Completions } from "./Completions";
import { RecentSearches } from "./RecentSearches";
import { SearchField } from "./SearchField";
import { SearchOptions } from "./SearchOptions";
import { ToolLinks } from "./ToolLinks";
import { useAccentFilter } from "./useAccentFilter";
import { useLinkedQuery } from "./useLinkedQuery";
import { WordOfTheDayCard } from "./WordOfTheDayCard";

export function SearchScreen() {
  const { t } = useTranslation();
  const submitSearch = useSubmitSearch();
  const lang = useSetting("targetLang");
  const [accentFilter, setAccentFilter] = useAccentFilter();
  const [input, setInput] = useState("");
  const [wasRejected, setWasRejected] = useState(false);
  const accent = resolveAccent(lang, accentFilter);
  const term = parseSearchTerm(input);

  function changeInput(text: string): void {
    setInput(text);
    setWasRejected(false);
  }

  function submitRequest(request: SearchRequest): void {
    Keyboard.dismiss();
    // The text stays until the search opens, so closing Paywall does not lose it.
    submitSearch(request, () => changeInput(""));
  }

  function submitText(text: string): void {
    const submittedTerm = parseSearchTerm(text);
    if (submittedTerm !== null) return submitRequest({ term: submittedTerm, lang, accent });
    setInput(text);
    setWasRejected(true);
  }

  function getErrorMessage(): string | undefined {
    if (isTermTooLong(input)) return t("search.tooLong", { limit: MAX_QUERY_LENGTH });
    return wasRejected ? t("search.noWord") : undefined;
  }

  useLinkedQuery(submitText);

  return (
    <TabScreen title={t("common.appName")}>
      <View style={styles.form}>
        <SearchField
          value={input}
          errorMessage={getErrorMessage()}
          onChange={changeInput}
          onSubmit={() => submitText(input)}
        />
        <SearchOptions lang={lang} accentFilter={accentFilter} onAccentChange={setAccentFilter} />
      </View>
      <ScrollBody keyboardDismissMode="on-drag">
        {term === null ? (
          <>
            <WordOfTheDayCard lang={lang} accent={accent} />
            <RecentSearches
              lang={lang}
              onSelectRecent={submitRequest}
              onSelectExample={submitText}
            />
            <ToolLinks />
          </>
        ) : (
          <Completions key={lang} term={term} lang={lang} accent={accent} onSelect={submitText} />
        )}
      </ScrollBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 8 },
});
