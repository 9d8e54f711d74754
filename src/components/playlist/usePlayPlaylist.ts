import { useClipQuery } from "@/data/clipQueries";
import { useAppNavigation } from "@/navigation/routes";
import type { PlaylistItem } from "@/storage/playlistItemRepository";
import type { Playlist } from "@/storage/playlistRepository";

/** Returns a function that plays the playlist hands-free from the item at `startIndex`. */
export function usePlayPlaylist(
  playlist: Playlist,
  items: PlaylistItem[],
): (startIndex: number) => void {
  const navigation = useAppNavigation();
  // Play all then starts with the request for the video.
  useClipQuery(items[0]?.clipId);

  return (startIndex) =>
    navigation.navigate("ClipQueue", {
      title: playlist.name,
      items,
      startIndex,
      isLooping: playlist.isLooping,
    });
}
