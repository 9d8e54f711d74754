import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SkeletonList } from "@/components/ui/Skeleton";
import { useSuggestions } from "@/data/pronunciationQueries";
import type { Accent, TargetLanguage } from "@/domain/languages";
import { useSubmitSearch } from "@/hooks/useSubmitSearch";

type Props = { term: string; lang: TargetLanguage; accent?: Accent };

const SUGGESTION_KINDS = ["spelling", "soundAlike", "phraseWord"] as const;

export function SuggestionList({ term, lang, accent }: Props) {
  const { t } = useTranslation();
  const submitSearch = useSubmitSearch();
  const { data: suggestions, isPending } = useSuggestions(term, lang, accent);

  if (isPending) return <SkeletonList rowCount={2} rowHeight={52} />;
  if (!suggestions) return null;
  // Where the accent filter leaves nothing, clips in other accents are still a next step.
  if (suggestions.length === 0 && accent) return <SuggestionList term={term} lang={lang} />;

  return SUGGESTION_KINDS.map((kind) => {
    const rows = suggestions.filter(({ suggestionKind }) => suggestionKind === kind);
    if (rows.length === 0) return null;
    return (
      <View key={kind}>
        <SectionHeader title={t(`wordSheet.suggestions.${kind}`)} />
        <ListGroup>
          {rows.map(({ word, clipCount }) => (
            <ListRow
              key={word}
              isTargetLanguage
              title={word}
              value={t("common.clipCount", { count: clipCount })}
              onPress={() => submitSearch({ term: word, lang, accent })}
            />
          ))}
        </ListGroup>
      </View>
    );
  });
}
