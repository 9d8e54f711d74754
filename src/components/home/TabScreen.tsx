import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSetting } from "@/hooks/useSettings";
import { useAppNavigation } from "@/navigation/routes";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { TargetLanguageSheet } from "./TargetLanguageSheet";

type Props = { title: string; hasLanguagePicker?: boolean; children: ReactNode };

/** Below this window width, divided by the font scale, the title shrinks and the language is a code. */
const MIN_FULL_HEADER_WIDTH = 360;

/** The frame of a home tab: its title, the target-language picker and Settings. */
export function TabScreen({ title, hasLanguagePicker = true, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lang = useSetting("targetLang");
  const languageName = t(`common.languages.${lang}`);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_HEADER_WIDTH;

  return (
    <Screen hasBottomInset={false}>
      <View style={styles.header}>
        <Text role="heading" variant={isCompact ? "title" : "display"}>
          {title}
        </Text>
        <View style={styles.actions}>
          {hasLanguagePicker && (
            <Button
              variant="tonal"
              size="small"
              label={isCompact ? lang.toUpperCase() : languageName}
              accessibilityLabel={`${t("settings.targetLanguage")}: ${languageName}`}
              trailingIcon="chevron-down"
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          <IconButton
            variant="surface"
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </View>
      </View>
      {children}
      {isPickerOpen && <TargetLanguageSheet onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A title too long for one row puts the actions above it.
  header: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    columnGap: 8,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 10,
  },
  actions: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
  },
});
