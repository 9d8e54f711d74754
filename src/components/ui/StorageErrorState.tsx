import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { StateView } from "./StateView";

type Props = { onRetry: () => void };

/** Shown when the local database cannot be opened or read. */
export function StorageErrorState({ onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <StateView
      icon="file-tray-full-outline"
      title={t("common.storageErrorTitle")}
      message={t("common.storageErrorMessage")}
    >
      <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
    </StateView>
  );
}
