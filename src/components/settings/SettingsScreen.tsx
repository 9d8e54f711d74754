import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { usePurchaseFlow } from "@/hooks/usePurchaseFlow";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import { useShowToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/routes";
import { THEME_PREFERENCES } from "@/storage/settingsRepository";
import { useTheme } from "@/theme/ThemeContext";

import { CacheSection } from "./CacheSection";
import { LanguageSection } from "./LanguageSection";
import { SubscriptionCard } from "./SubscriptionCard";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useShowToast();
  const theme = useSetting("theme");
  const updateSettings = useUpdateSettings();
  const { activeRequest, restore } = usePurchaseFlow((notice) =>
    showToast({ message: t(`paywall.notices.${notice}`) }),
  );

  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} />
      <ScrollBody>
        <SubscriptionCard />
        <View>
          <SectionHeader title={t("settings.theme")} />
          <SegmentedControl
            label={t("settings.theme")}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </View>
        <LanguageSection />
        <CacheSection />
        <View>
          <SectionHeader title={t("settings.aboutSection")} />
          <ListGroup>
            <ListRow
              icon="refresh-outline"
              title={t("settings.restore")}
              trailing={activeRequest && <ActivityIndicator aria-hidden color={colors.primary} />}
              onPress={restore}
            />
            <ListRow
              icon="shield-checkmark-outline"
              title={t("settings.privacy.title")}
              onPress={() => navigation.navigate("Privacy")}
            />
            <ListRow
              icon="information-circle-outline"
              title={t("settings.credits.title")}
              onPress={() => navigation.navigate("Credits")}
            />
          </ListGroup>
        </View>
        <Text isCentered variant="caption" color="textSecondary" style={styles.version}>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: 4 },
});
