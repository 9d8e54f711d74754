import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useAppNavigation } from "@/navigation/routes";

export function FindWordButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Button
      icon="search"
      label={t("saved.findWord")}
      onPress={() => navigation.popTo("Home", { screen: "Search" })}
    />
  );
}
