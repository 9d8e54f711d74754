import { useTranslation } from "react-i18next";

import { usePlayerState } from "@/hooks/playback/usePlayer";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import type { Player } from "@/services/playback/player";

import { StageSpinner } from "./StageSpinner";

type Props = { player: Player };

/** Every seek buffers briefly; a spinner for that would flicker on each loop. */
const SPINNER_DELAY_MS = 300;

/** Covers a stage while its player waits for data. */
export function StallSpinner({ player }: Props) {
  const { t } = useTranslation();
  const isWaiting = usePlayerState(
    player,
    ({ status }) => status === "loading" || status === "buffering",
  );
  const isStalled = useDebouncedValue(isWaiting, SPINNER_DELAY_MS) && isWaiting;
  if (!isStalled) return null;

  return <StageSpinner aria-label={t("common.loading")} />;
}
