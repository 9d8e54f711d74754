import { Platform, ScrollView, StyleSheet, Text } from "react-native";
import { useStore } from "zustand";

import { DAY_MS, HOUR_MS, type DevState } from "../devState";
import { devStore } from "../devStore";
import { getSubscription, setSubscription } from "../fakes/fakeBilling";
import { advanceClock } from "../fakes/fakeClock";
import { requestReinstall } from "../reinstall";
import { createChoiceItems, MenuSection } from "./MenuSection";
import { MockApiSection } from "./MockApiSection";

type Props = {
  onRestart(): void;
  onClose?(): void;
};

export function DevMenu({ onRestart, onClose }: Props) {
  const state = useStore(devStore);
  const subscription = useStore(devStore, () => getSubscription(devStore));

  function createStateItems<Key extends keyof DevState>(
    key: Key,
    values: readonly (DevState[Key] & string)[],
  ) {
    const selectedValue = values.find((value) => value === state[key]);
    return createChoiceItems(values, selectedValue, (value) => devStore.setState({ [key]: value }));
  }

  function reinstall() {
    requestReinstall(devStore);
    onRestart();
  }

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.heading}>
        Dev menu
      </Text>
      <MenuSection
        title={state.needsRestore ? "Subscription (needs Restore)" : "Subscription"}
        items={createChoiceItems(["none", "trial", "active", "expired"], subscription, (value) =>
          setSubscription(devStore, value),
        )}
      />
      <MenuSection
        title="After the trial"
        items={createStateItems("afterTrial", ["active", "expired"])}
      />
      <MenuSection
        title="Billing service"
        items={createStateItems("billingConnection", [
          "normal",
          "slow",
          "unreachable",
          "unavailable",
        ])}
      />
      <MenuSection
        title="Next purchase"
        items={createStateItems("purchaseOutcome", ["purchased", "pending", "cancelled"])}
      />
      <MenuSection
        title={`Clock: ${state.clockOffsetMs / HOUR_MS} h ahead`}
        items={[
          { label: "+1 hour", onPress: () => advanceClock(devStore, HOUR_MS) },
          { label: "+1 day", onPress: () => advanceClock(devStore, DAY_MS) },
          { label: "Reset", onPress: () => devStore.setState({ clockOffsetMs: 0 }) },
        ]}
      />
      {Platform.OS === "web" && (
        <MenuSection
          title="Connection"
          items={createStateItems("connectionType", ["wifi", "cellular"])}
        />
      )}
      {process.env.EXPO_PUBLIC_MOCK_API === "1" && <MockApiSection />}
      <MenuSection
        title="App"
        items={[
          { label: "Restart", onPress: onRestart },
          { label: "Reinstall", onPress: reinstall },
          ...(onClose ? [{ label: "Close menu", onPress: onClose }] : []),
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: "#1C1D25" },
  content: { flexGrow: 1, justifyContent: "center", gap: 12, padding: 20 },
  heading: { color: "#F3F3F6", fontSize: 20, fontWeight: "700" },
});
