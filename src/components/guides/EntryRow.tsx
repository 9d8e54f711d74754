import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IpaText } from "@/components/ui/IpaText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { GuideEntry } from "@/data/generated";

type Props = { entry: GuideEntry; onPress: () => void };

export function EntryRow({ entry, onPress }: Props) {
  const { t } = useTranslation();
  const hasClips = entry.hits.length > 0;
  const labels = [entry.term, entry.respelling, ...(hasClips ? [t("guides.hasClips")] : [])];

  return (
    <Touchable aria-label={labels.join(", ")} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text isTargetLanguage variant="heading">
          {entry.term}
        </Text>
        <View style={styles.sounds}>
          <IpaText size={16}>{entry.ipa}</IpaText>
          <Text isTargetLanguage variant="caption" color="textSecondary">
            {entry.respelling}
          </Text>
        </View>
      </View>
      {hasClips && <Icon name="videocam-outline" size={20} color="primary" />}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1, alignItems: "flex-start" },
  sounds: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
});
