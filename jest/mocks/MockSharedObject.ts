/** The event and release API that Expo's native players have in common. */
export class MockSharedObject {
  isReleased = false;
  #listeners = new Map();

  addListener(eventName, listener) {
    const listeners = this.#listeners.get(eventName) ?? new Set();
    this.#listeners.set(eventName, listeners.add(listener));
    return { remove: () => this.removeListener(eventName, listener) };
  }

  removeListener(eventName, listener) {
    this.#listeners.get(eventName)?.delete(listener);
  }

  emit(eventName, payload) {
    for (const listener of [...(this.#listeners.get(eventName) ?? [])]) {
      listener(payload);
    }
  }

  release() {
    this.isReleased = true;
    this.#listeners.clear();
  }
}
