import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IpaText } from "@/components/ui/IpaText";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Variant } from "@/data/generated/types.gen";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { variants: Variant[]; selectedIndex: number; onSelect: (index: number) => void };

export function VariantPicker({ variants, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getLabel({ usage, partOfSpeech }: Variant): string | null {
    if (usage) return t(`lab.usages.${usage}`);
    return partOfSpeech && t(`wordSheet.partsOfSpeech.${partOfSpeech}`);
  }

  return (
    <View>
      <SectionHeader title={t("lab.variants")} />
      <View role="radiogroup" aria-label={t("lab.variants")} style={styles.row}>
        {variants.map((variant, index) => {
          const isSelected = index === selectedIndex;
          const label = getLabel(variant);
          const name = t("lab.variant", { position: index + 1, ipa: variant.ipa });
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={[name, label].filter(Boolean).join(", ")}
              aria-checked={isSelected}
              onPress={() => onSelect(index)}
              style={[
                styles.option,
                {
                  backgroundColor: colors.surface,
                  borderColor: isSelected ? colors.primary : colors.surface,
                },
              ]}
            >
              <IpaText color="text" style={styles.ipa}>
                {variant.ipa}
              </IpaText>
              {label !== null && (
                <Text variant="caption" color="textSecondary">
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  option: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 2,
    borderRadius: 12,
  },
  ipa: { flexShrink: 1 },
});
