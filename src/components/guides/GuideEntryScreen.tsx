import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookmarkButton } from "@/components/saved/BookmarkButton";
import { Headword } from "@/components/ui/Headword";
import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import type { Guide } from "@/data/generated";
import type { ScreenProps } from "@/navigation/routes";

import { AccentRow } from "./AccentRow";
import { AdviceCard } from "./AdviceCard";
import { EntryClips } from "./EntryClips";
import { EntryControls } from "./EntryControls";
import { GuideLoader, RemovedGuideScreen } from "./GuideLoader";
import { useGuideTopic } from "./useGuideTopic";

type Props = { guide: Guide; term: string };

function EntryDetails({ guide, term }: Props) {
  const { t } = useTranslation();
  const { title, tint } = useGuideTopic(guide);
  const entryIndex = guide.entries.findIndex((entry) => entry.term === term);
  const entry = guide.entries[entryIndex];
  if (!entry) return <RemovedGuideScreen />;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={title}>
        <BookmarkButton word={term} lang={guide.lang} ipa={entry.ipa} />
      </ScreenHeader>
      {/* The key resets the scroll position and stops the previous entry's sound. */}
      <ScrollBody key={term}>
        <View style={styles.heading}>
          <Text variant="eyebrow" style={{ color: tint.foreground }}>
            {t("common.position", { position: entryIndex + 1, total: guide.entries.length })}
          </Text>
          <Headword role="heading" text={term} />
        </View>
        <ListGroup>
          {entry.pronunciations.map((pronunciation) => (
            <AccentRow
              key={pronunciation.accent}
              entry={entry}
              pronunciation={pronunciation}
              lang={guide.lang}
            />
          ))}
        </ListGroup>
        <View>
          <SectionHeader title={t("guides.tips")} />
          <AdviceCard texts={[entry.tips]} icon="bulb-outline" iconColor="primary" />
        </View>
        <View>
          <SectionHeader title={t("guides.mistakes")} />
          <AdviceCard texts={entry.mistakes} icon="close-circle-outline" iconColor="danger" />
        </View>
        <View>
          <SectionHeader title={t("guides.clips")} />
          <EntryClips hits={entry.hits} />
        </View>
      </ScrollBody>
      <EntryControls guide={guide} entry={entry} />
    </Screen>
  );
}

export function GuideEntryScreen({ route }: ScreenProps<"GuideEntry">) {
  const { guideId, term } = route.params;
  return (
    <GuideLoader guideId={guideId}>
      {(guide) => <EntryDetails guide={guide} term={term} />}
    </GuideLoader>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start" },
});
