import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlaylistControls } from "@/components/playlist/PlaylistControls";
import { PlaylistItemRow } from "@/components/playlist/PlaylistItemRow";
import { usePlayPlaylist } from "@/components/playlist/usePlayPlaylist";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePlaylistItems } from "@/hooks/usePlaylists";
import { useAppNavigation } from "@/navigation/routes";
import type { Playlist } from "@/storage/playlistRepository";

type Props = { playlist: Playlist; dragHandle: ReactNode };

const PREVIEW_ITEM_COUNT = 3;

export function PlaylistCard({ playlist, dragHandle }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: items = [] } = usePlaylistItems(playlist.id);
  const playFrom = usePlayPlaylist(playlist, items);
  const clipCount = t("common.clipCount", { count: playlist.itemCount });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${playlist.name}, ${clipCount}`}
          onPress={() => navigation.navigate("Playlist", { playlistId: playlist.id })}
          style={styles.summary}
        >
          <View style={styles.titles}>
            <Text variant="heading" numberOfLines={2}>
              {playlist.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {clipCount}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Touchable>
        {dragHandle}
      </View>
      {items.length > 0 && (
        <View style={styles.controls}>
          <PlaylistControls playlist={playlist} items={items} />
        </View>
      )}
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item, index) => (
        <PlaylistItemRow key={item.id} item={item} onPress={() => playFrom(index)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12, padding: 0, paddingVertical: 6 },
  header: { flexDirection: "row", alignItems: "center", paddingEnd: 4 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingStart: 16,
    paddingEnd: 12,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
  controls: { paddingHorizontal: 16, paddingVertical: 6 },
});
