import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DrillButton } from "@/components/drill/DrillButton";
import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import type { Guide } from "@/data/generated";
import type { DrillOptions } from "@/domain/queuePlan";
import { useAppNavigation } from "@/navigation/routes";

import { createQueueItems } from "./entryAudio";
import { useGuideTopic } from "./useGuideTopic";

type Props = { guide: Guide };

/** Each word once, with time to say it back. */
const GUIDE_PLAYBACK_OPTIONS: DrillOptions = {
  unit: "word",
  repeatCount: 1,
  gapRatio: 1.5,
  isShuffled: false,
};

export function GuideControls({ guide }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title } = useGuideTopic(guide);
  const queue = { title, items: createQueueItems(guide.entries, guide.lang) };

  return (
    <BottomBar isRaised style={styles.bar}>
      <Button
        icon="play"
        label={t("guides.playAll")}
        onPress={() =>
          navigation.navigate("ClipQueue", { ...queue, drill: GUIDE_PLAYBACK_OPTIONS })
        }
        style={styles.playAll}
      />
      <DrillButton {...queue} style={styles.drill} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap" },
  playAll: { flexGrow: 3 },
  drill: { flexGrow: 1 },
});
