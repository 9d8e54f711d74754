import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { SearchRequest } from "@/data/clipQueries";
import { resolveAccent, type TargetLanguage } from "@/domain/languages";
import { useRecentSearchActions, useRecentSearches } from "@/hooks/useRecentSearches";

import { ExampleSearches } from "./ExampleSearches";

type Props = {
  lang: TargetLanguage;
  onSelectRecent: (request: SearchRequest) => void;
  onSelectExample: (term: string) => void;
};

export function RecentSearches({ lang, onSelectRecent, onSelectExample }: Props) {
  const { t } = useTranslation();
  const searches = useRecentSearches(lang);
  const { clearRecentSearches } = useRecentSearchActions();
  if (!searches) return null;
  if (searches.length === 0) return <ExampleSearches lang={lang} onSelect={onSelectExample} />;

  return (
    <View>
      <SectionHeader
        title={t("search.recent")}
        trailing={
          <Button
            size="small"
            variant="link"
            label={t("search.clearRecent")}
            accessibilityLabel={t("search.clearRecentLabel")}
            onPress={() => clearRecentSearches(lang)}
            style={styles.clearButton}
          />
        }
      />
      <ListGroup>
        {searches.map(({ term, accent }) => (
          <ListRow
            key={term}
            isTargetLanguage
            icon="time-outline"
            iconColor="textSecondary"
            title={term}
            value={lang === "en" ? t(`common.accents.${accent}`) : undefined}
            trailing={null}
            onPress={() => onSelectRecent({ term, lang, accent: resolveAccent(lang, accent) })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the label, rather than its padding, with the edge of the list.
  clearButton: { marginEnd: -14 },
});
