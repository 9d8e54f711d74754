import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { MS_PER_MINUTE } from "@/domain/timeUnits";
import { usePlayerState } from "@/hooks/playback/usePlayer";
import { useAudiobookServices } from "@/hooks/useAudiobooks";
import type { SleepSetting } from "@/services/audiobooks/sleepTimer";

import { ToolButton } from "./ToolButton";

const SLEEP_SETTINGS: SleepSetting[] = ["off", 5, 15, 30, 60, "chapterEnd"];

function useFormatSleepSetting(): (setting: SleepSetting) => string {
  const { t } = useTranslation();
  return (setting) =>
    typeof setting === "number"
      ? t("library.minutes", { minutes: setting })
      : t(`library.sleep.${setting}`);
}

export function SleepTimerButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const formatSetting = useFormatSleepSetting();
  const { player, sleepTimer } = useAudiobookServices().session;
  const { setting, endsAtMs } = useStore(sleepTimer.store);
  // Recomputed on each position update, and at once when `endsAtMs` changes.
  const remainingMinutes = usePlayerState(player, () =>
    endsAtMs === null ? null : Math.max(Math.ceil(sleepTimer.getRemainingMs()! / MS_PER_MINUTE), 1),
  );
  const value = formatSetting(remainingMinutes ?? setting);

  return (
    <ToolButton
      icon={setting === "off" ? "moon-outline" : "moon"}
      label={setting === "off" ? t("library.sleep.button") : value}
      accessibilityLabel={t("library.sleep.label", { value })}
      onPress={onPress}
    />
  );
}

export function SleepTimerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const formatSetting = useFormatSleepSetting();
  const { sleepTimer } = useAudiobookServices().session;
  const setting = useStore(sleepTimer.store, (state) => state.setting);

  return (
    <OptionSheet
      label={t("library.sleep.title")}
      options={SLEEP_SETTINGS.map((value) => ({ value, label: formatSetting(value) }))}
      value={setting}
      onChange={(value) => sleepTimer.setSetting(value)}
      onClose={onClose}
    />
  );
}
