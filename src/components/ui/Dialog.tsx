import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDirection } from "@/i18n/useDirection";
import { SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Input fields. */
  children?: ReactNode;
};

const VERTICAL_MARGIN = 48;

/** A question with two answers, open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A Modal is a separate native root, so it does not inherit the direction.
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  // Fields stay above the keyboard by position: a Modal on Android may get no keyboard events.
  const hasFields = children !== undefined;

  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        alwaysBounceVertical={false}
        style={{ direction, backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.content,
          {
            justifyContent: hasFields ? "flex-start" : "center",
            paddingTop: insets.top + VERTICAL_MARGIN,
            paddingBottom: insets.bottom + VERTICAL_MARGIN,
          },
        ]}
      >
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text color="textSecondary">{message}</Text>}
          {children}
          <View style={styles.actions}>
            <Button
              variant="tonal"
              label={t("common.cancel")}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              variant={isDestructive ? "danger" : "filled"}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", paddingHorizontal: SCREEN_GUTTER },
  dialog: { width: "100%", maxWidth: 350, gap: 12, padding: 20, borderRadius: 24 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: 6 },
  action: { flexGrow: 1 },
});
