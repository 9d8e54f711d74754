import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui/Dialog";
import { IconButton } from "@/components/ui/IconButton";
import { usePlaylistActions } from "@/hooks/usePlaylists";
import { useAppNavigation } from "@/navigation/routes";
import type { Playlist } from "@/storage/playlistRepository";

import { PlaylistNameDialog } from "./PlaylistNameDialog";

type Props = { playlist: Playlist };

export function PlaylistEditButtons({ playlist }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deletePlaylist, renamePlaylist } = usePlaylistActions();
  const [openDialog, setOpenDialog] = useState<"rename" | "delete" | null>(null);
  const closeDialog = () => setOpenDialog(null);

  function confirmDeletion() {
    closeDialog();
    navigation.popTo("Home");
    void deletePlaylist(playlist.id);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t("saved.renamePlaylist")}
        onPress={() => setOpenDialog("rename")}
      />
      <IconButton
        icon="trash-outline"
        label={t("saved.deletePlaylist")}
        onPress={() => setOpenDialog("delete")}
      />
      {openDialog === "rename" && (
        <PlaylistNameDialog
          title={t("saved.renamePlaylist")}
          confirmLabel={t("common.save")}
          initialName={playlist.name}
          onSubmit={(name) => renamePlaylist(playlist.id, name)}
          onClose={closeDialog}
        />
      )}
      {openDialog === "delete" && (
        <Dialog
          isDestructive
          title={t("saved.deleteTitle", { name: playlist.name })}
          message={t("saved.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
