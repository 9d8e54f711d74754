import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { findSegmentIndex, type Segment } from "@/domain/transcript";
import type { Player } from "@/services/playback/player";

import { EdgeFade } from "./EdgeFade";
import { useFollowPlayback } from "./useFollowPlayback";

type Props<Row> = {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  player: Player;
  followsPlayback?: boolean;
  /** These scroll with the rows and keep the interface's direction. */
  header?: ReactElement;
  footer?: ReactElement;
  hasFadedEdges?: boolean;
};

/** A virtualized list of timed rows that scrolls with `player`. It fills its parent. */
export function TranscriptList<Row extends Segment>({
  rows,
  renderRow,
  player,
  followsPlayback = true,
  header,
  footer,
  hasFadedEdges = false,
}: Props<Row>) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [initialIndex] = useState(() => findSegmentIndex(rows, player.state.positionMs));
  const { isFollowing, startFollowing, stopFollowing, handleScroll } = useFollowPlayback(
    listRef,
    player,
    rows,
    followsPlayback && isLaidOut,
  );

  return (
    <View testID="transcript" style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        initialScrollIndex={followsPlayback && initialIndex > 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLaidOut(true)}
        onScroll={handleScroll}
        onScrollBeginDrag={stopFollowing}
        renderItem={({ item, index }) => <LeftToRight>{renderRow(item, index)}</LeftToRight>}
      />
      {hasFadedEdges && <EdgeFade edge="top" />}
      {hasFadedEdges && <EdgeFade edge="bottom" />}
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
