import type { ScreenReader } from "@/services/dependencies";

/** Announces through a live region that is not visible. */
export function createBrowserScreenReader(): ScreenReader {
  const region = document.body.appendChild(document.createElement("div"));
  region.ariaLive = "polite";
  region.style.cssText = "position: fixed; width: 1px; height: 1px; overflow: hidden; contain: strict; opacity: 0";
  return { announce: (message) => void (region.textContent = `${message}.`) };
}
