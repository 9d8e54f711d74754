import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { StateView } from "./StateView";

type Props = { onRetry: () => void; isRetrying?: boolean };

/** Shown for every failed API request: unreachable, timed out or refused. */
export function OfflineState({ onRetry, isRetrying }: Props) {
  const { t } = useTranslation();

  return (
    <StateView
      icon="cloud-offline-outline"
      title={t("common.offlineTitle")}
      message={t("common.offlineMessage")}
    >
      <Button label={t("common.retry")} icon="refresh" isBusy={isRetrying} onPress={onRetry} />
    </StateView>
  );
}
