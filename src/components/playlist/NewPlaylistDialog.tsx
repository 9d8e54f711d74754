import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePlaylistActions } from "@/hooks/usePlaylists";
import { useShowToast } from "@/hooks/useToast";
import { createId } from "@/storage/createId";
import type { PlaylistClip } from "@/storage/playlistItemRepository";

import { PlaylistNameDialog } from "./PlaylistNameDialog";

type Props = { clips?: PlaylistClip[]; onClose: () => void };

export function NewPlaylistDialog({ clips = [], onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { createPlaylist } = usePlaylistActions();
  // One id for the dialog's lifetime: a double tap writes the same playlist twice.
  const [id] = useState(createId);

  async function savePlaylist(name: string): Promise<boolean> {
    const isSaved = await createPlaylist({ id, name, clips });
    if (isSaved && clips.length > 0) {
      showToast({ message: t("saved.addedTo", { name: name.trim() }) });
    }
    return isSaved;
  }

  return (
    <PlaylistNameDialog
      title={t("saved.newPlaylist")}
      confirmLabel={t("saved.create")}
      onSubmit={savePlaylist}
      onClose={onClose}
    />
  );
}
