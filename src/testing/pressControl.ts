import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./fakeTimers";

/** Covers a chain of react-query notifications, each of which waits for a timer. */
const SETTLE_DURATION_MS = 10;

/** Presses a control and lets its requests settle. Needs `installFakeTimers`. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}
