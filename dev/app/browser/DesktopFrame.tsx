import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DevMenu } from "../menu/DevMenu";

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PAGE_PADDING = 24;

/** The app runs in an iframe, so that window dimensions and modals are those of a phone. */
export function DesktopFrame() {
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(PHONE_HEIGHT, windowHeight - 2 * PAGE_PADDING);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe
          title="Earshot"
          src={location.href}
          width={PHONE_WIDTH}
          height={height}
          style={{ border: 0 }}
        />
      </View>
      <View style={[styles.menu, { maxHeight: height }]}>
        <DevMenu onRestart={() => location.reload()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 40,
    backgroundColor: "#D9DBE6",
  },
  phone: { overflow: "hidden", borderWidth: 8, borderRadius: 28, borderColor: "#16171D" },
  menu: { width: 340, overflow: "hidden", borderRadius: 16 },
});
