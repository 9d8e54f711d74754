import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import type { WordAudio } from "@/hooks/useWordAudio";

type Props = { word: string; audio: WordAudio };

export function PlayWordButton({ word, audio }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={audio.isPlaying ? "volume-high" : "volume-medium"}
      label={t("wordSheet.playWord", { word })}
      variant="filled"
      size={56}
      onPress={() => void audio.playWord()}
    />
  );
}
