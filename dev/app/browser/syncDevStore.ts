import { DEV_STATE_KEY } from "../devState";
import { devStore } from "../devStore";

/** Makes the app follow the dev menu, which on a desktop runs in the parent window. */
export function syncDevStore(): void {
  window.addEventListener("storage", ({ key }) => {
    if (key === DEV_STATE_KEY) {
      void devStore.persist.rehydrate();
    }
  });
  // The app rereads the entitlement and the date when it returns to the foreground.
  devStore.subscribe(() => document.dispatchEvent(new Event("visibilitychange")));
}
