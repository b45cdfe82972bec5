import { installFakeClock } from "../../../test/serviceHarness";
import { CLIP_UNAVAILABLE_TOAST, createToasts } from "../toasts";

const UNDO_TOAST = { message: "Removed", kind: "info", action: { label: "Undo", onPress: () => undefined } };

installFakeClock();

test("a toast disappears by itself", () => {
  const toasts = createToasts();
  toasts.show(CLIP_UNAVAILABLE_TOAST);
  jest.runAllTimers();

  expect(toasts.state.getState().toast).toBeNull();
});

test("a toast with an action outlasts the timer of the toast that it replaces", () => {
  const toasts = createToasts();
  toasts.show(CLIP_UNAVAILABLE_TOAST);
  toasts.show(UNDO_TOAST);
  jest.advanceTimersByTime(7000);

  expect(toasts.state.getState().toast).toBe(UNDO_TOAST);
});
