import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TargetLanguageSheet } from "@/components/home/TargetLanguageSheet";
import { AccentSheet } from "@/components/search/AccentSheet";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import type { Option } from "@/components/ui/option";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import {
  INTERFACE_LANGUAGE_NAMES,
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from "@/i18n/interfaceLanguages";

export function LanguageSection() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const uiLang = useSetting("uiLang");
  const targetLang = useSetting("targetLang");
  const accent = useSetting("accent");
  const [openSheet, setOpenSheet] = useState<"uiLang" | "targetLang" | "accent" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const interfaceOptions: Option<InterfaceLanguage | "device">[] = [
    { value: "device", label: t("settings.deviceLanguage") },
    ...INTERFACE_LANGUAGES.map((value) => ({ value, label: INTERFACE_LANGUAGE_NAMES[value] })),
  ];

  return (
    <View>
      <SectionHeader title={t("settings.languageSection")} />
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t("settings.interfaceLanguage")}
          value={uiLang ? INTERFACE_LANGUAGE_NAMES[uiLang] : t("settings.deviceLanguage")}
          onPress={() => setOpenSheet("uiLang")}
        />
        <ListRow
          icon="school-outline"
          title={t("settings.targetLanguage")}
          value={t(`common.languages.${targetLang}`)}
          onPress={() => setOpenSheet("targetLang")}
        />
        <ListRow
          icon="globe-outline"
          title={t("settings.defaultAccent")}
          value={t(`common.accentNames.${accent}`)}
          onPress={() => setOpenSheet("accent")}
        />
      </ListGroup>
      {openSheet === "uiLang" && (
        <OptionSheet
          label={t("settings.interfaceLanguage")}
          options={interfaceOptions}
          value={uiLang ?? "device"}
          onChange={(value) => updateSettings({ uiLang: value === "device" ? null : value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "targetLang" && <TargetLanguageSheet onClose={closeSheet} />}
      {openSheet === "accent" && (
        <AccentSheet
          label={t("settings.defaultAccent")}
          value={accent}
          onChange={(value) => updateSettings({ accent: value })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
