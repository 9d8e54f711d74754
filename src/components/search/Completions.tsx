import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useCompletionsQuery, type SearchRequest } from "@/data/clipQueries";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

type Props = SearchRequest & { onSelect: (term: string) => void };

const DEBOUNCE_MS = 120;

/** Words that have clips. The typed term is always offered, so a failed request blocks nothing. */
export function Completions({ term, lang, accent, onSelect }: Props) {
  const { t } = useTranslation();
  const { data } = useCompletionsQuery({
    term: useDebouncedValue(term, DEBOUNCE_MS),
    lang,
    accent,
  });
  const completions = data?.results ?? [];
  const isTermListed = completions.some(({ word }) => word.toLowerCase() === term.toLowerCase());

  return (
    <ListGroup>
      {completions.map(({ word, clipCount }) => (
        <ListRow
          key={word}
          isTargetLanguage
          icon="play-circle-outline"
          title={word}
          value={t("common.clipCount", { count: clipCount })}
          trailing={null}
          onPress={() => onSelect(word)}
        />
      ))}
      {!isTermListed && (
        <ListRow
          icon="search"
          title={t("search.searchFor", { term })}
          trailing={null}
          onPress={() => onSelect(term)}
        />
      )}
    </ListGroup>
  );
}
