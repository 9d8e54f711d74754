import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { usePlaylistActions, usePlaylists } from "@/hooks/usePlaylists";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useShowToast } from "@/hooks/useToast";
import { useAppNavigation } from "@/navigation/routes";
import { createId } from "@/storage/createId";
import type { PlaylistClip } from "@/storage/playlistItemRepository";

type Props = { name: string; clips: PlaylistClip[]; style?: StyleProp<ViewStyle> };

/** Creates the playlist with one tap, and afterwards opens it. */
export function MakePlaylistButton({ name, clips, style }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { requirePlaylistSlot } = useQuotaGate();
  const { createPlaylist } = usePlaylistActions();
  const playlists = usePlaylists().data;
  // One id for the button's lifetime: a double tap writes the same playlist twice.
  const [id] = useState(createId);
  const isCreated = playlists?.some((playlist) => playlist.id === id) ?? false;

  async function savePlaylist() {
    if (await createPlaylist({ id, name, clips })) {
      showToast({ message: t("saved.addedTo", { name }) });
    }
  }

  function handlePress() {
    if (isCreated) navigation.navigate("Playlist", { playlistId: id });
    else requirePlaylistSlot(playlists?.length ?? 0, () => void savePlaylist());
  }

  return (
    <Button
      variant="tonal"
      icon={isCreated ? "checkmark" : "list"}
      label={t(isCreated ? "practice.rehearse.openPlaylist" : "practice.rehearse.makePlaylist")}
      isDisabled={!playlists || clips.length === 0}
      onPress={handlePress}
      style={style}
    />
  );
}
