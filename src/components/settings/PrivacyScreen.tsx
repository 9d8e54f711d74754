import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";

const TOPICS = [
  { key: "account", icon: "eye-off-outline" },
  { key: "phone", icon: "phone-portrait-outline" },
  { key: "server", icon: "server-outline" },
  { key: "purchase", icon: "card-outline" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("settings.privacy.title")} />
      <ScrollBody isTextOnly>
        <Text variant="title">{t("settings.privacy.headline")}</Text>
        {TOPICS.map(({ key, icon }) => (
          <Card key={key} style={styles.topic}>
            <Icon name={icon} color="primary" />
            <View style={styles.texts}>
              <Text role="heading" variant="bodyStrong">
                {t(`settings.privacy.${key}Title`)}
              </Text>
              <Text color="textSecondary">{t(`settings.privacy.${key}Text`)}</Text>
            </View>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: 12 },
  texts: { flex: 1, gap: 4 },
});
