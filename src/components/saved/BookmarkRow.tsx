import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { IpaText } from "@/components/ui/IpaText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useRemoveBookmark } from "@/hooks/useBookmarks";
import { useDefaultAccent } from "@/hooks/useSettings";
import { useAppNavigation } from "@/navigation/routes";
import type { Bookmark } from "@/storage/bookmarkRepository";

import { IpaBackfill } from "./IpaBackfill";

type Props = { bookmark: Bookmark };

export function BookmarkRow({ bookmark }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removeBookmark = useRemoveBookmark();
  const { word, lang, ipa } = bookmark;
  const accent = useDefaultAccent(lang);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t("saved.openClips", { term: word })}
        onPress={() => navigation.navigate("ClipPlayer", { term: word, lang })}
        style={styles.summary}
      >
        <Text isTargetLanguage variant="bodyStrong">
          {word}
        </Text>
        {ipa === null ? <IpaBackfill bookmark={bookmark} /> : <IpaText size={16}>{ipa}</IpaText>}
      </Touchable>
      <IconButton
        icon="flask-outline"
        color="textSecondary"
        label={t("saved.openLab", { term: word })}
        onPress={() => navigation.navigate("Lab", { word, lang, accent })}
      />
      <IconButton
        icon="bookmark"
        color="primary"
        label={t("saved.remove", { term: word })}
        onPress={() => removeBookmark(bookmark)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingEnd: 6 },
  summary: {
    flex: 1,
    minHeight: 66,
    justifyContent: "center",
    paddingStart: 16,
    paddingVertical: 10,
  },
});
