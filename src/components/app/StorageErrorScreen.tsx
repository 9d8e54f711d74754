import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";

type Props = { onRetry: () => void };

export function StorageErrorScreen({ onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollBody>
        <StateView
          icon="file-tray-full-outline"
          title={t("common.storageErrorTitle")}
          message={t("common.storageErrorMessage")}
        >
          <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}
