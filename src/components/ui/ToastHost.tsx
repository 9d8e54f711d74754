import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentToast } from "@/hooks/useToast";
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SCREEN_GUTTER } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

const NOTICE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;
/** Clears the tab bar and the playback controls. */
const BOTTOM_OFFSET = 104;

export function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useCurrentToast();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const { message, action } = toast;

  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(180)}
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="label" weight="500" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" weight="800" color="onInverseSurface">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    start: SCREEN_GUTTER,
    end: SCREEN_GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    width: "100%",
    maxWidth: 440,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADIUS,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
