import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/theme/colors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** The current value, shown at the row's end. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron; `null` shows nothing. Must not be interactive. */
  trailing?: ReactNode;
  isTargetLanguage?: boolean;
};

export function ListRow({
  title,
  onPress,
  subtitle,
  value,
  icon,
  iconColor = "primary",
  titleColor,
  leading,
  trailing,
  isTargetLanguage,
}: Props) {
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text weight="500" color={titleColor} isTargetLanguage={isTargetLanguage}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="label" weight="400" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  // The value wraps below the title when both do not fit.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  titles: { flexShrink: 1 },
});
