import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { usePronunciation } from "@/data/pronunciationQueries";
import { useQuota } from "@/hooks/useQuota";
import { useSubmitSearch } from "@/hooks/useSubmitSearch";
import { useWordAudio } from "@/hooks/useWordAudio";
import type { WordSheetRequest } from "@/hooks/useWordSheet";
import { useAppNavigation } from "@/navigation/routes";

import { ContextDefinition } from "./ContextDefinition";
import { PlayWordButton } from "./PlayWordButton";
import { WordHeading } from "./WordHeading";

type Props = {
  request: WordSheetRequest;
  onDismiss: () => void;
  /** Called instead of `onDismiss` when the sheet opens another screen. */
  onNavigate: () => void;
};

export function WordSheet({ request, onDismiss, onNavigate }: Props) {
  const { gloss, cachedIpa, ...pronunciationRequest } = request;
  const { word, lang, accent, context } = request;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitSearch = useSubmitSearch();
  const { searchesLeft } = useQuota();
  const {
    data: pronunciation,
    isPending,
    isFetching,
    isError,
    refetch,
  } = usePronunciation(pronunciationRequest);
  const audio = useWordAudio({ ...pronunciation, word, lang, accent });
  const ipa = pronunciation?.ipa ?? cachedIpa;
  const clipCount = pronunciation?.clipCount;

  const playOnOpen = useEffectEvent(() => void audio.playWord());
  useEffect(() => {
    if (!isPending) playOnOpen();
  }, [isPending]);

  function openLab() {
    onNavigate();
    navigation.navigate("Lab", pronunciationRequest);
  }

  function searchClips() {
    onNavigate();
    // `clipCount` covers every accent, so the search does too.
    submitSearch({ term: word, lang });
  }

  function getClipsLabel() {
    if (clipCount === undefined) return t("wordSheet.moreClips");
    if (clipCount === 0) return t("wordSheet.noClips.title");
    return t("wordSheet.moreClipsWithCount", { total: clipCount });
  }

  return (
    <Sheet isTitleHidden title={word} onClose={onDismiss}>
      <WordHeading
        word={word}
        ipa={ipa}
        isLoading={isPending}
        isEstimated={pronunciation?.isEstimated}
        isSynthetic={audio.isSynthetic}
      >
        <BookmarkButton word={word} lang={lang} ipa={ipa} variant="tonal" />
        <PlayWordButton word={word} audio={audio} />
      </WordHeading>
      <ContextDefinition
        word={word}
        gloss={gloss}
        definitions={pronunciation?.definitions ?? []}
        hasContext={Boolean(context)}
        isLoading={isFetching}
        onRetry={isError ? () => void refetch() : undefined}
      />
      <View style={styles.actions}>
        <Button
          label={t("wordSheet.lab")}
          accessibilityLabel={t("wordSheet.openLab")}
          icon="flask"
          variant="tonal"
          onPress={openLab}
          style={styles.labButton}
        />
        <Button
          label={getClipsLabel()}
          icon="play"
          isDisabled={clipCount === 0}
          onPress={searchClips}
          style={styles.clipsButton}
        />
      </View>
      {clipCount !== 0 && (
        <Text isCentered variant="caption" color="textSecondary">
          {t("wordSheet.searchCost", { searchesLeft })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  labButton: { flexGrow: 1 },
  clipsButton: { flexGrow: 8 },
});
