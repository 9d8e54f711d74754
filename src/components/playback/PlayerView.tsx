import { VideoView } from "expo-video";
import { StyleSheet } from "react-native";

import { usePlayerState } from "@/hooks/playback/usePlayer";
import type { Player } from "@/services/playback/player";

type Props = {
  player: Player;
  /** A hidden view stays mounted, which a video needs in order to load. */
  isHidden?: boolean;
};

/** Shows the player's video, filling its parent. */
export function PlayerView({ player, isHidden = false }: Props) {
  const videoPlayer = usePlayerState(player, (state) => state.videoPlayer);
  const loadCount = usePlayerState(player, (state) => state.loadCount);
  if (!videoPlayer) return null;

  return (
    <VideoView
      key={loadCount}
      player={videoPlayer}
      contentFit="contain"
      nativeControls={false}
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface cannot overlap another video or be transparent.
      surfaceType="textureView"
      style={[styles.video, isHidden && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%", pointerEvents: "none" },
  hidden: { opacity: 0 },
});
