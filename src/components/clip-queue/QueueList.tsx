import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ListCell } from "@/components/ui/ListCell";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { QueueItem, QueueStep } from "@/domain/queuePlan";
import { findItemStep, type QueueState } from "@/domain/queueState";
import { SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  items: QueueItem[];
  state: QueueState;
  repeatCount: number;
  onSelectStep: (stepIndex: number) => void;
};

/** The items in playback order. It scrolls to each item as that item starts. */
export function QueueList({ items, state, repeatCount, onSelectStep }: Props) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<QueueStep>>(null);
  const { plan, failures } = state;
  const currentStep = plan[state.stepIndex];
  const currentIndex = currentStep?.orderIndex ?? 0;
  const rows = plan.filter((step) => step.repeatIndex === 0);

  function scrollToCurrentRow(): void {
    void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.3 });
  }

  useEffect(scrollToCurrentRow, [currentIndex]);

  function getStatus({ itemIndex, orderIndex }: QueueStep): string | undefined {
    const failure = failures[itemIndex];
    if (failure) return t(`player.queue.${failure}`);
    if (!currentStep || orderIndex !== currentIndex || state.phase === "finished") return undefined;
    if (repeatCount === 1) return t("player.queue.nowPlaying");
    return t("player.queue.repetition", {
      position: currentStep.repeatIndex + 1,
      total: repeatCount,
    });
  }

  function renderMarker({ itemIndex, orderIndex }: QueueStep) {
    if (failures[itemIndex]) return <Icon name="alert-circle" color="danger" />;
    if (orderIndex === currentIndex) return <Icon name="volume-high" color="primary" />;
    return (
      <Text variant="label" color="textSecondary">
        {(orderIndex + 1).toLocaleString(i18n.language)}
      </Text>
    );
  }

  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <FlashList
        ref={listRef}
        data={rows}
        extraData={state}
        contentContainerStyle={styles.content}
        onLoad={scrollToCurrentRow}
        renderItem={({ item: step, index }) => (
          <ListCell index={index} rowCount={rows.length}>
            <ListRow
              isTargetLanguage
              title={items[step.itemIndex]?.term ?? ""}
              titleColor={index === currentIndex ? "primary" : undefined}
              value={getStatus(step)}
              leading={<View style={styles.marker}>{renderMarker(step)}</View>}
              trailing={null}
              onPress={() => onSelectStep(findItemStep(plan, step.itemIndex))}
            />
          </ListCell>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: 1 },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 12 },
  marker: { minWidth: 26, alignItems: "center" },
});
