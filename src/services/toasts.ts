import { createStore } from "zustand/vanilla";

const DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

type Toast = {
  message: string;
  kind: "info" | "problem";
  action?: { label: string; onPress: () => void };
};

export const CLIP_UNAVAILABLE_TOAST: Toast = { message: "Clip unavailable", kind: "problem" };

export function createToasts() {
  const state = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismiss() {
    clearTimeout(timer);
    state.setState({ toast: null });
  }

  function show(toast: Toast) {
    clearTimeout(timer);
    timer = setTimeout(dismiss, toast.action ? ACTION_DURATION_MS : DURATION_MS);
    state.setState({ toast });
  }

  return { state, show, dismiss };
}
