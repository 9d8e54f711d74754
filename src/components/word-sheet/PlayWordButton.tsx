import { useTranslation } from "react-i18next";

import type { ControlVariant } from "@/components/ui/controlColors";
import { IconButton } from "@/components/ui/IconButton";
import type { WordAudio } from "@/hooks/useWordAudio";

type Props = { word: string; audio: WordAudio; variant?: ControlVariant };

export function PlayWordButton({ word, audio, variant = "filled" }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={audio.isPlaying ? "volume-high" : "volume-medium"}
      label={t("wordSheet.playWord", { word })}
      variant={variant}
      size={56}
      onPress={() => void audio.playWord()}
    />
  );
}
