import { Pressable, StyleSheet, Text, View } from "react-native";

type MenuItem = {
  label: string;
  isSelected?: boolean;
  onPress(): void;
};

type Props = {
  title: string;
  items: MenuItem[];
};

export function createChoiceItems<Value extends string>(
  values: readonly Value[],
  selectedValue: Value | undefined,
  onSelect: (value: Value) => void,
): MenuItem[] {
  return values.map((value) => ({
    label: value,
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
}

export function MenuSection({ title, items }: Props) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.items}>
        {items.map(({ label, isSelected, onPress }) => (
          <Pressable
            key={label}
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            onPress={onPress}
            style={({ pressed }) => [
              styles.item,
              isSelected && styles.selectedItem,
              pressed && styles.pressedItem,
            ]}
          >
            <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: "#A3A6B5", fontSize: 13 },
  items: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  item: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: "#2D2F3A",
  },
  selectedItem: { backgroundColor: "#FFD84D" },
  pressedItem: { opacity: 0.7 },
  label: { color: "#F3F3F6", fontSize: 14, fontWeight: "600", textTransform: "capitalize" },
  selectedLabel: { color: "#16171D" },
});
