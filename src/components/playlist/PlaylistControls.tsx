import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DrillButton } from "@/components/drill/DrillButton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { usePlaylistActions } from "@/hooks/usePlaylists";
import type { PlaylistItem } from "@/storage/playlistItemRepository";
import type { Playlist } from "@/storage/playlistRepository";

import { usePlayPlaylist } from "./usePlayPlaylist";

type Props = { playlist: Playlist; items: PlaylistItem[] };

export function PlaylistControls({ playlist, items }: Props) {
  const { t } = useTranslation();
  const { setLooping } = usePlaylistActions();
  const playFrom = usePlayPlaylist(playlist, items);

  return (
    <View style={styles.controls}>
      <Button
        icon="play"
        label={t("saved.playAll")}
        onPress={() => playFrom(0)}
        style={styles.playAll}
      />
      <IconButton
        icon="repeat"
        size={52}
        label={t("saved.loop")}
        variant={playlist.isLooping ? "filled" : "tonal"}
        isChecked={playlist.isLooping}
        onPress={() => setLooping(playlist.id, !playlist.isLooping)}
      />
      <DrillButton title={playlist.name} items={items} style={styles.drill} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
  playAll: { flexGrow: 3 },
  // On a narrow phone it wraps and fills its own row.
  drill: { flexGrow: 1 },
});
