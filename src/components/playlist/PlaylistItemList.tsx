import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { IconButton } from "@/components/ui/IconButton";
import { ListCell } from "@/components/ui/ListCell";
import { usePlaylistActions } from "@/hooks/usePlaylists";
import type { PlaylistItem } from "@/storage/playlistItemRepository";
import type { Playlist } from "@/storage/playlistRepository";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { DragHandle } from "./DragHandle";
import { PlaylistItemRow } from "./PlaylistItemRow";
import { usePlayPlaylist } from "./usePlayPlaylist";

type Props = { playlist: Playlist; items: PlaylistItem[] };

/** In screen heights: the visible one, and one on either side. */
const RENDER_WINDOW_SIZE = 3;

export function PlaylistItemList({ playlist, items }: Props) {
  const { t } = useTranslation();
  const { moveItem, removeItem } = usePlaylistActions();
  const playFrom = usePlayPlaylist(playlist, items);

  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={styles.content}
      onReorder={({ from, to }) => items[from] && moveItem(items[from], to)}
      renderItem={({ item, index }) => (
        <ListCell index={index} rowCount={items.length}>
          <PlaylistItemRow item={item} onPress={() => playFrom(index)}>
            <IconButton
              icon="remove-circle-outline"
              color="textSecondary"
              label={t("saved.remove", { term: item.term })}
              onPress={() => removeItem(item)}
            />
            <DragHandle
              name={item.term}
              index={index}
              rowCount={items.length}
              onMove={(toIndex) => moveItem(item, toIndex)}
            />
          </PlaylistItemRow>
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 16 },
});
