import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { ComparisonTarget } from "@/domain/comparison";
import { useAppNavigation } from "@/navigation/routes";

type Props = { target: ComparisonTarget };

export function CompareButton({ target }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant="tonal"
      icon="mic"
      label={t("practice.compare.title")}
      onPress={() => navigation.navigate("Compare", target)}
    />
  );
}
