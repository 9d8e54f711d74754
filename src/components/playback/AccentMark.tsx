import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Accent } from "@/data/generated";

import { MediaBadge } from "./MediaBadge";

type Props = { accent: Accent };

/** Names the speaker's accent in the top corner of a stage. */
export function AccentMark({ accent }: Props) {
  const { t } = useTranslation();
  if (accent === "none") return null;

  return (
    <View testID="clip-marks" style={styles.mark}>
      <MediaBadge label={t(`common.accents.${accent}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", top: 12, start: 12 },
});
