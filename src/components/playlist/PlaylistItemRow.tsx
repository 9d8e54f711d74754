import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { PlaylistItem } from "@/storage/playlistItemRepository";
import { useIsLargeText } from "@/theme/useFontScale";

import { Thumbnail } from "./Thumbnail";

type Props = {
  item: PlaylistItem;
  onPress: () => void;
  /** Controls at the row's end. */
  children?: ReactNode;
};

export function PlaylistItemRow({ item, onPress, children }: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const voice =
    item.accent === "none"
      ? t(`common.languages.${item.lang}`)
      : t(`common.accentNames.${item.accent}`);

  return (
    <View style={styles.row}>
      <Touchable aria-label={`${item.term}, ${voice}`} onPress={onPress} style={styles.summary}>
        {!isLargeText && <Thumbnail url={item.thumbnailUrl} />}
        <View style={styles.texts}>
          <Text isTargetLanguage variant="bodyStrong" numberOfLines={2}>
            {item.term}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {voice}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingEnd: 4 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingStart: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
