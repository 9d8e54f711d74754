import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { useQuotaGate } from "@/hooks/useQuotaGate";

import { BOTH_VOICES, type Comparison } from "./useComparison";

type Props = { comparison: Comparison; isLocked: boolean };

export function CompareControls({ comparison, isLocked }: Props) {
  const { t } = useTranslation();
  const { requireProTool } = useQuotaGate();
  const { status, session } = comparison;
  const startRecording = () => requireProTool("practice", comparison.startRecording);

  function renderButtons() {
    switch (status) {
      case "recording":
      case "stopping":
        return (
          <Button
            variant="danger"
            icon="stop"
            label={t("practice.compare.stopRecording")}
            isBusy={status === "stopping"}
            onPress={() => void session.stop()}
            style={styles.button}
          />
        );
      case "recorded":
        return (
          <>
            <Button
              variant="tonal"
              icon="mic"
              label={t("practice.compare.recordAgain")}
              onPress={startRecording}
              style={styles.button}
            />
            <Button
              icon="play"
              label={t("practice.compare.playBoth")}
              onPress={() => comparison.playVoices(BOTH_VOICES)}
              style={styles.button}
            />
          </>
        );
      default:
        return (
          <Button
            icon={isLocked ? "lock-closed" : "mic"}
            label={t("practice.compare.record")}
            isBusy={status === "starting"}
            onPress={startRecording}
            style={styles.button}
          />
        );
    }
  }

  return (
    <BottomBar isRaised style={styles.bar}>
      {renderButtons()}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1 },
});
