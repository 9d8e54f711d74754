import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import { DragHandle } from "@/components/playlist/DragHandle";
import { NewPlaylistDialog } from "@/components/playlist/NewPlaylistDialog";
import { Button } from "@/components/ui/Button";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { usePlaylistActions, usePlaylists } from "@/hooks/usePlaylists";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { LoadingList } from "./LoadingList";
import { PlaylistCard } from "./PlaylistCard";

export function PlaylistList() {
  const { t } = useTranslation();
  const { data: playlists, isError, refetch } = usePlaylists();
  const { movePlaylist } = usePlaylistActions();
  const { requirePlaylistSlot } = useQuotaGate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (!playlists) {
    return <LoadingList isError={isError} onRetry={refetch} />;
  }

  const newPlaylistButton = (
    <Button
      variant={playlists.length === 0 ? "filled" : "tonal"}
      icon="add"
      label={t("saved.newPlaylist")}
      onPress={() => requirePlaylistSlot(playlists.length, () => setIsDialogOpen(true))}
    />
  );

  return (
    <>
      {playlists.length === 0 ? (
        <ScrollBody>
          <StateView
            icon="list-outline"
            title={t("saved.noPlaylists")}
            message={t("saved.emptyMessage")}
          >
            {newPlaylistButton}
          </StateView>
        </ScrollBody>
      ) : (
        <ReorderableList
          data={playlists}
          keyExtractor={(playlist) => playlist.id}
          initialNumToRender={3}
          contentContainerStyle={styles.content}
          ListFooterComponent={newPlaylistButton}
          onReorder={({ from, to }) => playlists[from] && movePlaylist(playlists[from], to)}
          renderItem={({ item: playlist, index }) => (
            <PlaylistCard
              playlist={playlist}
              dragHandle={
                playlists.length > 1 && (
                  <DragHandle
                    name={playlist.name}
                    index={index}
                    rowCount={playlists.length}
                    onMove={(toIndex) => movePlaylist(playlist, toIndex)}
                  />
                )
              }
            />
          )}
        />
      )}
      {isDialogOpen && <NewPlaylistDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 24 },
});
