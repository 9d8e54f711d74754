import { useTranslation } from "react-i18next";

import { FindWordButton } from "@/components/saved/FindWordButton";
import { LoadingList } from "@/components/saved/LoadingList";
import { BottomBar } from "@/components/ui/BottomBar";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { usePlaylistItems, usePlaylists } from "@/hooks/usePlaylists";
import type { ScreenProps } from "@/navigation/routes";

import { PlaylistControls } from "./PlaylistControls";
import { PlaylistEditButtons } from "./PlaylistEditButtons";
import { PlaylistItemList } from "./PlaylistItemList";

export function PlaylistScreen({ route }: ScreenProps<"Playlist">) {
  const { t } = useTranslation();
  const { playlistId } = route.params;
  const playlist = usePlaylists().data?.find(({ id }) => id === playlistId);
  const { data: items, isError, refetch } = usePlaylistItems(playlistId);

  function renderBody() {
    if (!playlist || !items) {
      return <LoadingList isError={isError} onRetry={refetch} />;
    }
    if (items.length === 0) {
      return (
        <ScrollBody>
          <StateView
            icon="film-outline"
            title={t("saved.emptyPlaylistTitle")}
            message={t("saved.emptyPlaylistMessage")}
          >
            <FindWordButton />
          </StateView>
        </ScrollBody>
      );
    }
    return (
      <>
        <PlaylistItemList playlist={playlist} items={items} />
        <BottomBar isRaised>
          <PlaylistControls playlist={playlist} items={items} />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={playlist?.name}>
        {playlist && <PlaylistEditButtons playlist={playlist} />}
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
