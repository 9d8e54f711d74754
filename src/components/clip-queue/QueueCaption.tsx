import { StyleSheet, View } from "react-native";

import { CAPTION_HEIGHT, ClipCaption } from "@/components/playback/ClipCaption";
import { Text } from "@/components/ui/Text";
import { findTermTokens } from "@/domain/termMatching";
import { useWordLookup } from "@/hooks/useWordLookup";
import { SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import type { ClipQueue } from "./useClipQueue";

type Props = { queue: ClipQueue };

/** The subtitle of the current clip, or just the term while there is no clip. */
export function QueueCaption({ queue }: Props) {
  const { colors } = useTheme();
  const lookUpWord = useWordLookup();
  const term = queue.item?.term ?? "";
  const hit = queue.entry?.hit;

  if (!hit) {
    return (
      <View style={[styles.termCaption, { backgroundColor: colors.surface }]}>
        <Text isTargetLanguage isCentered variant="title">
          {term}
        </Text>
      </View>
    );
  }

  return (
    <ClipCaption
      clip={hit.clip}
      hit={hit}
      player={queue.player}
      termTokens={findTermTokens(hit.clip.transcript, term)}
      onWordPress={(token, segment) => {
        // Word Sheet suspends a playing clip itself, but a gap would elapse behind it.
        if (queue.state.phase === "gap") queue.dispatch({ type: "paused" });
        lookUpWord(hit.clip, token.text, segment.text);
      }}
    />
  );
}

const styles = StyleSheet.create({
  termCaption: {
    minHeight: CAPTION_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: SCREEN_GUTTER,
  },
});
