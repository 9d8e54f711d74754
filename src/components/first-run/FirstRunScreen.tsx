import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { TARGET_LANGUAGES } from "@/domain/languages";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";

import { LanguageTile } from "./LanguageTile";

const APP_ICON = require("../../../assets/images/icon.png");

export function FirstRunScreen() {
  const { t } = useTranslation();
  const targetLang = useSetting("targetLang");
  const updateSettings = useUpdateSettings();

  return (
    <Screen hasBottomInset={false}>
      <ScrollBody contentContainerStyle={styles.body}>
        <Image accessibilityLabel="" source={APP_ICON} style={styles.icon} />
        <View style={styles.intro}>
          <Text role="heading" variant="display">
            {t("common.appName")}
          </Text>
          <Text variant="heading" weight="400" color="textSecondary">
            {t("settings.firstRun.tagline")}
          </Text>
        </View>
        <Text variant="heading">{t("settings.firstRun.question")}</Text>
        <View role="radiogroup" aria-label={t("settings.firstRun.question")} style={styles.tiles}>
          {TARGET_LANGUAGES.map((lang) => (
            <LanguageTile
              key={lang}
              lang={lang}
              isSelected={lang === targetLang}
              onSelect={() => updateSettings({ targetLang: lang })}
            />
          ))}
        </View>
      </ScrollBody>
      <BottomBar>
        <Button
          label={t("settings.firstRun.start")}
          onPress={() => updateSettings({ isFirstRunDone: true })}
        />
        <Text isCentered variant="caption" color="textSecondary">
          {t("settings.firstRun.hint")}
        </Text>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: "center", paddingTop: 24 },
  icon: { width: 72, height: 72, borderRadius: 18 },
  intro: { gap: 4, marginBottom: 20 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
});
