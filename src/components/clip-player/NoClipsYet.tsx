import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { DefinitionList } from "@/components/word-sheet/DefinitionList";
import { PlayWordButton } from "@/components/word-sheet/PlayWordButton";
import { WordHeading } from "@/components/word-sheet/WordHeading";
import type { AccentCount } from "@/data/generated/types.gen";
import { isUnpronounceableError, usePronunciation } from "@/data/pronunciationQueries";
import type { Accent, AccentFilter, TargetLanguage } from "@/domain/languages";
import { useWordAudio } from "@/hooks/useWordAudio";

import { LabButton } from "./LabButton";
import { SuggestionList } from "./SuggestionList";

type Props = {
  term: string;
  lang: TargetLanguage;
  accent?: Accent;
  /** The accents in which `term` does have clips. */
  otherAccents?: AccentCount[];
  onSelectAccent: (accentFilter: AccentFilter) => void;
};

/** The result of a search without hits. The parent scrolls it. */
export function NoClipsYet({ term, lang, accent, otherAccents = [], onSelectAccent }: Props) {
  const { t } = useTranslation();
  const request = { word: term, lang, accent };
  const { data: pronunciation, isPending, error } = usePronunciation(request);
  // A best hit here would be in an accent that the user has filtered out.
  const audio = useWordAudio({ ...request, audioUrl: pronunciation?.audioUrl });
  const isUnpronounceable = isUnpronounceableError(error);
  const definitions = pronunciation?.definitions ?? [];

  return (
    <View style={styles.body}>
      <View aria-live="polite" style={styles.introduction}>
        <Text role="heading" variant="title">
          {t("wordSheet.noClips.title")}
        </Text>
        <Text color="textSecondary">
          {t(isUnpronounceable ? "lab.unpronounceableMessage" : "wordSheet.noClips.message")}
        </Text>
      </View>
      {!isUnpronounceable && (
        <Card style={styles.body}>
          <WordHeading
            word={term}
            ipa={pronunciation?.ipa}
            isLoading={isPending}
            isEstimated={pronunciation?.isEstimated}
            isSynthetic={audio.isSynthetic}
          >
            <BookmarkButton word={term} lang={lang} ipa={pronunciation?.ipa} variant="tonal" />
            <PlayWordButton word={term} audio={audio} />
          </WordHeading>
          {definitions.length > 0 && (
            <DefinitionList
              word={term}
              definitions={definitions}
              collapsedCount={1}
              hasContext={false}
            />
          )}
          <LabButton request={request} />
        </Card>
      )}
      {otherAccents.length > 0 && (
        <View>
          <SectionHeader title={t("wordSheet.noClips.otherAccents")} />
          <ListGroup>
            {otherAccents.map(({ accent: clipAccent, count }) => {
              const accentFilter = clipAccent === "none" ? "all" : clipAccent;
              return (
                <ListRow
                  key={clipAccent}
                  title={t(`common.accentNames.${accentFilter}`)}
                  value={t("common.clipCount", { count })}
                  onPress={() => onSelectAccent(accentFilter)}
                />
              );
            })}
          </ListGroup>
        </View>
      )}
      <SuggestionList term={term} lang={lang} accent={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12 },
  introduction: { gap: 4, paddingVertical: 4 },
});
