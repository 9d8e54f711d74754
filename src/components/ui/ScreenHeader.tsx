import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = {
  title?: string;
  /** A line below the title. */
  subtitle?: string;
  /** `close` is for a task that is left, rather than a level that is gone up. */
  dismissal?: "back" | "close";
  isTargetLanguage?: boolean;
  /** Controls at the header's end. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  dismissal = "back",
  isTargetLanguage,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === "back" ? "chevron-back" : "close"}
        label={t(`common.${dismissal}`)}
        size={48}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={subtitle === undefined ? 2 : 1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            isTargetLanguage={isTargetLanguage}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingStart: 4,
    paddingEnd: 12,
  },
  titles: { flexShrink: 1 },
  subtitle: { marginTop: -2, fontVariant: ["tabular-nums"] },
  actions: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingStart: 8,
  },
});
