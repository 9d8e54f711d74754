import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";
import { playSelectionHaptic } from "@/utils/haptics";

type Props = { name: string; index: number; rowCount: number; onMove: (toIndex: number) => void };

/** Reorders its row by dragging, or by a screen reader's Move up and Move down actions. */
export function DragHandle({ name, index, rowCount, onMove }: Props) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const actions = [
    { name: "moveUp", label: t("saved.moveUp"), toIndex: index - 1 },
    { name: "moveDown", label: t("saved.moveDown"), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount);

  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = actions.find((candidate) => candidate.name === nativeEvent.actionName);
    if (action) {
      onMove(action.toIndex);
    }
  }

  return (
    <Touchable
      aria-label={t("saved.reorder", { name })}
      accessibilityValue={{ text: t("common.position", { position: index + 1, total: rowCount }) }}
      accessibilityActions={actions}
      onAccessibilityAction={handleAction}
      onPressIn={() => {
        playSelectionHaptic();
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon name="reorder-two" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
