import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useQuota } from "@/hooks/useQuota";
import { useQuotaGate } from "@/hooks/useQuotaGate";

type Props = { isActive: boolean; onStart: () => void; onStop: () => void };

export function EverySpeakerButton({ isActive, onStart, onStop }: Props) {
  const { t } = useTranslation();
  const { requireProTool } = useQuotaGate();
  const isLocked = useQuota().isToolLocked("practice");

  return (
    <Button
      size="small"
      variant="link"
      icon={isActive ? "stop-circle" : "people"}
      trailingIcon={isLocked ? "lock-closed" : undefined}
      label={t(isActive ? "player.stopEverySpeaker" : "player.everySpeaker")}
      accessibilityLabel={isLocked ? t("player.everySpeakerLocked") : undefined}
      onPress={isActive ? onStop : () => requireProTool("practice", onStart)}
    />
  );
}
