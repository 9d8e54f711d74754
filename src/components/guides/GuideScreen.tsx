import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListCell } from "@/components/ui/ListCell";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import type { Guide } from "@/data/generated";
import { type ScreenProps, useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { EntryRow } from "./EntryRow";
import { GuideControls } from "./GuideControls";
import { GuideLoader } from "./GuideLoader";
import { useGuideTopic } from "./useGuideTopic";

type Props = { guide: Guide };

function TopicBanner({ guide }: Props) {
  const { t } = useTranslation();
  const { title, icon, tint } = useGuideTopic(guide);
  const tintedText = { color: tint.foreground };

  return (
    <Card style={[styles.banner, { backgroundColor: tint.background }]}>
      <View style={styles.bannerTexts}>
        <Text variant="eyebrow" style={tintedText}>
          {t("guides.howToSay")}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" style={tintedText}>
          {t("common.wordCount", { count: guide.entries.length })}
        </Text>
      </View>
      <Icon name={icon} size={56} colorValue={tint.foreground} />
    </Card>
  );
}

function EntryList({ guide }: Props) {
  const navigation = useAppNavigation();

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader />
      <FlashList
        data={guide.entries}
        keyExtractor={(entry) => entry.term}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<TopicBanner guide={guide} />}
        renderItem={({ item: entry, index }) => (
          <ListCell index={index} rowCount={guide.entries.length}>
            <EntryRow
              entry={entry}
              onPress={() =>
                navigation.navigate("GuideEntry", { guideId: guide.id, term: entry.term })
              }
            />
          </ListCell>
        )}
      />
      <GuideControls guide={guide} />
    </Screen>
  );
}

export function GuideScreen({ route }: ScreenProps<"Guide">) {
  return (
    <GuideLoader guideId={route.params.guideId}>
      {(guide) => <EntryList guide={guide} />}
    </GuideLoader>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: 16 },
  banner: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 12, padding: 18 },
  bannerTexts: { flex: 1 },
});
