import { createStore } from 'zustand';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** True at start-up, and again once the remote control has not been used for five minutes. */
export const idleStore = createStore(() => ({ isIdle: true }));

export function trackIdleness(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleInput() {
    idleStore.setState({ isIdle: false });
    clearTimeout(timer);
    timer = setTimeout(() => idleStore.setState({ isIdle: true }), IDLE_TIMEOUT_MS);
  }

  for (const type of ['keydown', 'pointerdown', 'wheel']) {
    window.addEventListener(type, handleInput, { capture: true, passive: true });
  }
}
