import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { reorderItems } from "react-native-reorderable-list";

import { useServices } from "@/services/ServicesContext";
import {
  addPlaylistItems,
  listPlaylistItems,
  movePlaylistItem,
  type PlaylistClip,
  type PlaylistItem,
  removePlaylistItem,
  restorePlaylistItem,
} from "@/storage/playlistItemRepository";
import {
  createPlaylist,
  deletePlaylist,
  listPlaylists,
  movePlaylist,
  type NewPlaylist,
  type Playlist,
  renamePlaylist,
  setPlaylistLooping,
} from "@/storage/playlistRepository";

import { createLocalQueryKey, useLocalQuery, useLocalWrite } from "./useLocalData";
import { useShowToast } from "./useToast";

const QUERY_KEY = ["playlists"];
const LIST_QUERY_KEY = [...QUERY_KEY, "list"];

function getItemsQueryKey(playlistId: string): string[] {
  return [...QUERY_KEY, "items", playlistId];
}

export function usePlaylists(): UseQueryResult<Playlist[]> {
  return useLocalQuery(LIST_QUERY_KEY, listPlaylists);
}

export function usePlaylistItems(playlistId: string): UseQueryResult<PlaylistItem[]> {
  return useLocalQuery(getItemsQueryKey(playlistId), (database) =>
    listPlaylistItems(database, playlistId),
  );
}

/** Each action resolves to whether it was saved. */
type PlaylistActions = {
  createPlaylist: (playlist: Omit<NewPlaylist, "createdAtMs">) => Promise<boolean>;
  renamePlaylist: (playlistId: string, name: string) => Promise<boolean>;
  setLooping: (playlistId: string, isLooping: boolean) => Promise<boolean>;
  movePlaylist: (playlist: Playlist, toIndex: number) => Promise<boolean>;
  deletePlaylist: (playlistId: string) => Promise<boolean>;
  addClips: (playlistId: string, clips: PlaylistClip[]) => Promise<boolean>;
  moveItem: (item: PlaylistItem, toIndex: number) => Promise<boolean>;
  removeItem: (item: PlaylistItem) => Promise<boolean>;
};

export function usePlaylistActions(): PlaylistActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const write = useLocalWrite(QUERY_KEY);

  // A dropped row would jump back if the list waited for the database.
  function moveCachedRow(queryKey: string[], rowId: string, toIndex: number) {
    queryClient.setQueryData<{ id: string }[]>(
      createLocalQueryKey(queryKey),
      (rows) =>
        rows &&
        reorderItems(
          rows,
          rows.findIndex((row) => row.id === rowId),
          toIndex,
        ),
    );
  }

  return {
    createPlaylist: (playlist) =>
      write((database) => createPlaylist(database, { ...playlist, createdAtMs: clock.getNowMs() })),
    renamePlaylist: (playlistId, name) =>
      write((database) => renamePlaylist(database, playlistId, name)),
    setLooping: (playlistId, isLooping) =>
      write((database) => setPlaylistLooping(database, playlistId, isLooping)),
    movePlaylist(playlist, toIndex) {
      moveCachedRow(LIST_QUERY_KEY, playlist.id, toIndex);
      return write((database) => movePlaylist(database, playlist.id, toIndex));
    },
    deletePlaylist: (playlistId) => write((database) => deletePlaylist(database, playlistId)),
    addClips: (playlistId, clips) =>
      write((database) => addPlaylistItems(database, playlistId, clips)),
    moveItem(item, toIndex) {
      moveCachedRow(getItemsQueryKey(item.playlistId), item.id, toIndex);
      return write((database) => movePlaylistItem(database, item, toIndex));
    },
    async removeItem(item) {
      const isSaved = await write((database) => removePlaylistItem(database, item));
      if (isSaved) {
        showToast({
          message: t("saved.removed", { term: item.term }),
          action: {
            label: t("common.undo"),
            onPress: () => void write((database) => restorePlaylistItem(database, item)),
          },
        });
      }
      return isSaved;
    },
  };
}
