import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { PronunciationRequest } from "@/data/pronunciationQueries";
import { useAppNavigation } from "@/navigation/routes";

type Props = { request: PronunciationRequest };

export function LabButton({ request }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t("wordSheet.lab")}
      accessibilityLabel={t("wordSheet.openLab")}
      icon="flask"
      size="small"
      onPress={() => navigation.navigate("Lab", request)}
    />
  );
}
