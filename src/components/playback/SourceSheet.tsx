import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { ClipSource } from "@/data/generated";
import { useOpenUrl } from "@/hooks/useOpenUrl";

type Props = { source: Omit<ClipSource, "id" | "offsetMs">; onClose: () => void };

const FIELD_NAMES = ["title", "speaker", "attribution", "license"] as const;
/** The URL comes from an import manifest, so other schemes are not opened. */
const WEB_URL_PATTERN = /^https?:\/\//i;

export function SourceSheet({ source, onClose }: Props) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Sheet title={t("player.source.heading")} onClose={onClose}>
      {FIELD_NAMES.filter((name) => source[name] !== "").map((name) => (
        <View key={name}>
          <Text variant="eyebrow" color="textSecondary">
            {t(`player.source.${name}`)}
          </Text>
          <Text isTargetLanguage selectable>
            {source[name]}
          </Text>
        </View>
      ))}
      {WEB_URL_PATTERN.test(source.url) && (
        <Button
          label={t("player.source.open")}
          icon="open-outline"
          variant="tonal"
          onPress={() => openUrl(source.url)}
        />
      )}
    </Sheet>
  );
}
