import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { children: ReactNode };

/** Mounts `children` after the screen's first render, so that its video is requested before them. */
export function DeferredContent({ children }: Props) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : <View style={styles.placeholder} />;
}

const styles = StyleSheet.create({
  placeholder: { flex: 1 },
});
