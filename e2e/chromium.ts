import { findChromium } from "../scripts/release/findChromium";

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic", "--autoplay-policy=no-user-gesture-required"],
};
