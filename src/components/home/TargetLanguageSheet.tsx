import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { TARGET_LANGUAGES } from "@/domain/languages";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";

type Props = { onClose: () => void };

export function TargetLanguageSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const targetLang = useSetting("targetLang");
  const updateSettings = useUpdateSettings();

  return (
    <OptionSheet
      label={t("settings.targetLanguage")}
      options={TARGET_LANGUAGES.map((lang) => ({
        value: lang,
        label: t(`common.languages.${lang}`),
      }))}
      value={targetLang}
      onChange={(lang) => updateSettings({ targetLang: lang })}
      onClose={onClose}
    />
  );
}
