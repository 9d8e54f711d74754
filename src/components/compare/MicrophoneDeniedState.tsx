import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { useServices } from "@/services/ServicesContext";

type Props = { onRetry: () => void };

export function MicrophoneDeniedState({ onRetry }: Props) {
  const { t } = useTranslation();
  const { recorder } = useServices();

  return (
    <ScrollBody>
      <StateView
        icon="mic-off-outline"
        title={t("practice.compare.deniedTitle")}
        message={t("practice.compare.deniedMessage")}
      >
        <Button
          label={t("practice.compare.openSettings")}
          onPress={() => void recorder.openSettings()}
        />
        <Button variant="link" label={t("practice.compare.recordAgain")} onPress={onRetry} />
      </StateView>
    </ScrollBody>
  );
}
