export const SCREEN_MARGIN = 20;
export const GRID_GAP = 14;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const SHEET_RADIUS = 26;
export const CONTROL_RADIUS = 14;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const COMPACT_BUTTON_HEIGHT = 48;

/** Content is centered at this width on tablets. */
export const MAX_CONTENT_WIDTH = 600;

/** Below this window height, the player and the pad use their smaller sizes. */
export const COMPACT_HEIGHT = 740;
/** From this window height on, the pad uses its tablet size. */
export const TALL_HEIGHT = 1050;
/** Below this window width, dense rows use smaller text. */
export const NARROW_WIDTH = 360;

/** From this font scale on, side-by-side content is stacked. */
export const LARGE_FONT_SCALE = 1.3;

export const CENTERED_COLUMN = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" } as const;
