import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { LeftToRight } from "@/components/ui/LeftToRight";
import type { TargetLanguage } from "@/domain/languages";
import { findSegmentIndex, type Segment, type Token } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";
import { useTheme } from "@/theme/ThemeContext";

import { createDefaultAppearance, type TranscriptAppearance } from "./transcriptAppearance";
import { TranscriptSentence } from "./TranscriptSentence";
import { useFollowPlayback } from "./useFollowPlayback";

type Props = {
  segments: readonly Segment[];
  player: Player;
  lang: TargetLanguage;
  onWordPress: (token: Token, segment: Segment) => void;
  /** Tokens that stay highlighted, such as the search term's. */
  termTokens?: ReadonlySet<Token>;
  appearance?: Partial<TranscriptAppearance>;
  hasLoopButtons?: boolean;
  followsPlayback?: boolean;
  /** These scroll with the sentences and keep the interface's direction. */
  header?: ReactElement;
  footer?: ReactElement;
};

/** A virtualized transcript in sync with `player`. It fills its parent; give it a `key` per source. */
export function Transcript({
  segments,
  player,
  lang,
  onWordPress,
  termTokens,
  appearance,
  hasLoopButtons = true,
  followsPlayback = true,
  header,
  footer,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Segment>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [initialIndex] = useState(() => findSegmentIndex(segments, player.state.positionMs));
  const { isFollowing, startFollowing, stopFollowing, handleScroll } = useFollowPlayback(
    listRef,
    player,
    segments,
    followsPlayback && isLaidOut,
  );
  const sentenceAppearance = { ...createDefaultAppearance(colors), ...appearance };

  return (
    <View testID="transcript" style={styles.container}>
      <FlashList
        ref={listRef}
        data={segments}
        initialScrollIndex={followsPlayback && initialIndex > 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLaidOut(true)}
        onScroll={handleScroll}
        onScrollBeginDrag={stopFollowing}
        renderItem={({ item, index }) => (
          <LeftToRight>
            <TranscriptSentence
              segments={segments}
              segment={item}
              index={index}
              player={player}
              lang={lang}
              appearance={sentenceAppearance}
              hasLoopButton={hasLoopButtons}
              termTokens={termTokens}
              onWordPress={onWordPress}
            />
          </LeftToRight>
        )}
      />
      {followsPlayback && !isFollowing && (
        <Button
          label={t("transcript.follow")}
          icon="locate"
          size="small"
          onPress={startFollowing}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: 16 },
  followButton: { position: "absolute", bottom: 10, alignSelf: "center" },
});
