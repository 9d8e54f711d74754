import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import type { ControlVariant } from "@/components/ui/controlColors";
import { useAppNavigation } from "@/navigation/routes";

type Props = { variant?: ControlVariant };

export function FindWordButton({ variant }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      variant={variant}
      icon="search"
      label={t("saved.findWord")}
      onPress={() => navigation.popTo("Home", { screen: "Search" })}
    />
  );
}
