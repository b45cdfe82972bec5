import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";
import { ASSETS_DIRECTORY } from "./projectPaths";

const SIZE_PX = 1024;
const BRAND_COLOR = "#4353A8";

/** An Android launcher shows the central 72 dp of a 108 dp layer, and may crop that to a circle. */
const ADAPTIVE_SCALE = 0.64;

const ICON_STYLES = {
  "icon.png": `background: ${BRAND_COLOR}`,
  "adaptive-icon.png": `scale: ${ADAPTIVE_SCALE}`,
  "monochrome-icon.png": `scale: ${ADAPTIVE_SCALE}; filter: brightness(0) invert(1)`,
};

async function renderIcons() {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, "icon.svg"), "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    for (const [fileName, style] of Object.entries(ICON_STYLES)) {
      await page.setContent(`<style>body { margin: 0 } svg { display: block; ${style} }</style>${svg}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
