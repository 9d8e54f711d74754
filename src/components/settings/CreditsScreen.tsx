import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useOpenUrl } from "@/hooks/useOpenUrl";

import { CREDITS } from "./credits";

const SECTIONS = ["dictionaries", "voices", "fonts"] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Screen>
      <ScreenHeader title={t("settings.credits.title")} />
      <ScrollBody>
        <Text color="textSecondary">{t("settings.credits.intro")}</Text>
        {SECTIONS.map((section) => (
          <View key={section}>
            <SectionHeader title={t(`settings.credits.${section}`)} />
            <ListGroup>
              {CREDITS[section].map(({ name, terms, url }) => (
                <ListRow
                  key={name}
                  title={name}
                  subtitle={terms}
                  trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
                  onPress={() => openUrl(url)}
                />
              ))}
            </ListGroup>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
