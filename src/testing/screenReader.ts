import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./fakeTimers";

type Name = string | RegExp;

/** Role queries match only the elements that a screen reader can focus. */
export async function activateElement(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

/** Performs the accessibility action whose label, or standard name, is `actionLabel`. */
export async function performAction(role: string, name: Name, actionLabel: string) {
  const element = await screen.findByRole(role, { name });
  const actions: { name: string; label?: string }[] = element.props.accessibilityActions ?? [];
  const action = actions.find((candidate) => (candidate.label ?? candidate.name) === actionLabel);
  if (!action) throw new Error(`${role} ${name} has no accessibility action "${actionLabel}"`);
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName: action.name } });
  await advanceTime(0);
}
