import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Badge } from "@/components/ui/Badge";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { findSpeechRange } from "@/domain/comparison";
import { MS_PER_SECOND } from "@/domain/timeUnits";
import { useTheme } from "@/theme/ThemeContext";

import { LevelMeter } from "./LevelMeter";
import type { Comparison } from "./useComparison";
import { VoiceCard } from "./VoiceCard";

type Props = { comparison: Comparison };

/** The only component that renders again with each level sample. */
export function RecordingCard({ comparison }: Props) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { status, samples } = useStore(comparison.session.store);
  const remainingMs = Math.max(comparison.limitMs - (samples.at(-1)?.timeMs ?? 0), 0);
  const countdown = t("practice.compare.secondsLeft", {
    seconds: Math.ceil(remainingMs / MS_PER_SECOND),
  });

  return (
    <>
      <VoiceCard
        comparison={comparison}
        voice="user"
        title={t("practice.compare.you")}
        playLabel={t("practice.compare.playRecording")}
        badge={status === "recording" && <Badge icon="mic" tint={tints.red} label={countdown} />}
      >
        <LevelMeter samples={samples} isLive={comparison.isMicrophoneActive} />
        {status === "idle" && (
          <Text variant="caption" color="textSecondary">
            {t("practice.compare.recordHint")}
          </Text>
        )}
      </VoiceCard>
      {status === "failed" && <Notice isError message={t("practice.compare.failed")} />}
      {status === "recorded" && !findSpeechRange(samples) && (
        <Notice message={t("practice.compare.silent")} />
      )}
    </>
  );
}
