import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { EditablePick } from "@/domain/script/pickSelection";

type Props = { pick: EditablePick; onToggle: () => void; onEdit: () => void };

export function PickRow({ pick: { term, reason, isSelected }, onToggle, onEdit }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={term}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Icon
          size={26}
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? "primary" : "textSecondary"}
        />
        <View style={styles.texts}>
          <Text isTargetLanguage variant="bodyStrong" color={isSelected ? "text" : "textSecondary"}>
            {term}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`practice.rehearse.reasons.${reason}`)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        color="textSecondary"
        label={t("practice.rehearse.editWord", { term })}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingEnd: 6 },
  toggle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingStart: 14,
    paddingVertical: 9,
  },
  texts: { flex: 1, alignItems: "flex-start" },
});
