import { copyFileSync, readdirSync, rmSync } from "node:fs";

const SOURCE_DIRECTORY = "artifacts/screenshots";
const TARGET_DIRECTORY = "screenshots";

/** The captures that screenshots/ keeps, by device and color scheme, in order. */
const TRACKED_CAPTURES = {
  "phone-light": [
    "practice-first-launch",
    "practice-downloading",
    "practice-ready",
    "practice-difficulty",
    "drill-dates-pad",
    "drill-numbers-wrong",
    "drill-times-correct",
    "drill-times-wrong",
    "drill-phone-wrong",
    "drill-conversation-pad",
    "drill-conversation-correct",
    "drill-long-number",
    "summary-with-mistakes",
    "summary-perfect",
    "review-list",
    "review-empty",
    "exam-setup",
    "exam-running",
    "exam-passed",
    "exam-wrong-items",
    "stats-30-days",
    "stats-end",
    "guide-times",
    "settings-downloads",
    "settings-reset",
    "about",
  ],
  "phone-dark": ["practice-ready", "drill-money-pad", "drill-numbers-wrong", "exam-last-seconds", "stats-30-days"],
  "small-light": ["practice-ready", "drill-conversation-pad"],
  "large-text-light": ["practice-ready"],
  "tablet-light": ["practice-ready", "drill-times-wrong"],
};

for (const fileName of readdirSync(TARGET_DIRECTORY).filter((name) => name.endsWith(".png"))) {
  rmSync(`${TARGET_DIRECTORY}/${fileName}`);
}

Object.entries(TRACKED_CAPTURES)
  .flatMap(([variant, names]) => names.map((name) => ({ variant, name })))
  .forEach(({ variant, name }, index) => {
    const suffix = variant === "phone-light" ? "" : `-${variant.replace(/^phone-|-light$/, "")}`;
    const targetName = `${String(index + 1).padStart(2, "0")}-${name}${suffix}.png`;
    copyFileSync(`${SOURCE_DIRECTORY}/${variant}/${name}.png`, `${TARGET_DIRECTORY}/${targetName}`);
  });
