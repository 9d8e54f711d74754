import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SpeedButton } from "@/components/playback/SpeedButton";
import { TransportControls } from "@/components/playback/TransportControls";
import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { Text } from "@/components/ui/Text";
import { PLAY_ALL_OPTIONS } from "@/domain/queuePlan";
import { findAdjacentItemStep } from "@/domain/queueState";
import { useKeepAwake } from "@/hooks/playback/useKeepAwake";
import type { ScreenProps } from "@/navigation/routes";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { QueueCaption } from "./QueueCaption";
import { QueueList } from "./QueueList";
import { QueueStage } from "./QueueStage";
import { useClipQueue } from "./useClipQueue";

/** Plays a list hands-free: a playlist, a guide topic or a drill. */
export function ClipQueueScreen({ navigation, route }: ScreenProps<"ClipQueue">) {
  const { t } = useTranslation();
  const { title, items, startIndex, isLooping = false, drill = PLAY_ALL_OPTIONS } = route.params;
  const queue = useClipQueue({ items, startIndex, isLooping, drill });
  const { state, dispatch, isPlaying } = queue;
  const step = state.plan[state.stepIndex];
  useKeepAwake(isPlaying);

  const selectStep = (stepIndex: number) => dispatch({ type: "stepSelected", stepIndex });

  function createSkipHandler(direction: 1 | -1) {
    const stepIndex = findAdjacentItemStep(state, direction);
    return stepIndex === null ? undefined : () => selectStep(stepIndex);
  }

  function togglePlayback(): void {
    if (queue.isOffline) queue.retryRequest();
    dispatch({ type: isPlaying ? "paused" : "resumed" });
  }

  if (!step) {
    return (
      <Screen>
        <ScreenHeader title={title} dismissal="close" />
        <ScrollBody>
          <StateView
            icon="list"
            title={t("player.queue.emptyTitle")}
            message={t("player.queue.emptyMessage")}
          >
            <Button label={t("common.back")} onPress={() => navigation.goBack()} />
          </StateView>
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={title} dismissal="close">
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.position}
        >
          {t("common.position", { position: step.orderIndex + 1, total: items.length })}
        </Text>
      </ScreenHeader>
      <QueueStage queue={queue} />
      <ScrollView alwaysBounceVertical={false} style={styles.caption}>
        <QueueCaption queue={queue} />
      </ScrollView>
      <QueueList
        items={items}
        state={state}
        repeatCount={drill.repeatCount}
        onSelectStep={selectStep}
      />
      <BottomBar isRaised>
        <TransportControls
          isPlaying={isPlaying}
          onTogglePlayback={togglePlayback}
          previous={{ label: t("player.previousClip"), onPress: createSkipHandler(-1) }}
          next={{ label: t("player.nextClip"), onPress: createSkipHandler(1) }}
          leading={<SpeedButton speed={queue.speed} cycleSpeed={queue.cycleSpeed} />}
          trailing={
            <IconButton
              icon="repeat"
              variant={state.isLooping ? "filled" : "tonal"}
              label={t("player.queue.loop")}
              isChecked={state.isLooping}
              onPress={() => dispatch({ type: "loopToggled" })}
            />
          }
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Scrolls only where large text would push the controls off a short screen.
  caption: { flexGrow: 0 },
  position: { marginEnd: 12, fontVariant: ["tabular-nums"] },
});
