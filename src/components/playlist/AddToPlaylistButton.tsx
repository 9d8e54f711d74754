import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { usePlaylistActions, usePlaylists } from "@/hooks/usePlaylists";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useShowToast } from "@/hooks/useToast";
import type { PlaylistClip } from "@/storage/playlistItemRepository";
import type { Playlist } from "@/storage/playlistRepository";

import { NewPlaylistDialog } from "./NewPlaylistDialog";
import { Thumbnail } from "./Thumbnail";

type Props = { clip: PlaylistClip };

export function AddToPlaylistButton({ clip }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { requirePlaylistSlot } = useQuotaGate();
  const { addClips } = usePlaylistActions();
  const { data: playlists } = usePlaylists();
  const [overlay, setOverlay] = useState<"sheet" | "dialog" | null>(null);

  async function addToPlaylist({ id, name }: Playlist) {
    setOverlay(null);
    if (await addClips(id, [clip])) {
      showToast({ message: t("saved.addedTo", { name }) });
    }
  }

  function startNewPlaylist(playlistCount: number) {
    setOverlay(null);
    requirePlaylistSlot(playlistCount, () => setOverlay("dialog"));
  }

  return (
    <>
      <IconButton
        icon="list"
        label={t("saved.addToPlaylist")}
        onPress={() => setOverlay("sheet")}
      />
      {overlay === "sheet" && playlists && (
        <Sheet title={t("saved.addToPlaylist")} onClose={() => setOverlay(null)}>
          {playlists.length === 0 && <Text color="textSecondary">{t("saved.playlistsHint")}</Text>}
          <View style={styles.rows}>
            {playlists.map((playlist) => (
              <ListRow
                key={playlist.id}
                title={playlist.name}
                subtitle={t("common.clipCount", { count: playlist.itemCount })}
                leading={<Thumbnail url={playlist.thumbnailUrl} />}
                trailing={<Icon name="add-circle-outline" size={24} color="primary" />}
                onPress={() => addToPlaylist(playlist)}
              />
            ))}
          </View>
          <Button
            variant="tonal"
            icon="add"
            label={t("saved.newPlaylist")}
            onPress={() => startNewPlaylist(playlists.length)}
          />
        </Sheet>
      )}
      {overlay === "dialog" && (
        <NewPlaylistDialog clips={[clip]} onClose={() => setOverlay(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they align with the sheet's title.
  rows: { marginHorizontal: -16 },
});
