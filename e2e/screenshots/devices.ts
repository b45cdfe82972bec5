export type Device = {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorSchemes: ("light" | "dark")[];
  fontScale: number;
};

export const DEVICES: Device[] = [
  {
    name: "phone",
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    colorSchemes: ["light", "dark"],
    fontScale: 1,
  },
  {
    name: "small",
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    colorSchemes: ["light", "dark"],
    fontScale: 1,
  },
  {
    name: "large-text",
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    colorSchemes: ["light"],
    fontScale: 2,
  },
  {
    name: "tablet",
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    colorSchemes: ["light"],
    fontScale: 1,
  },
];
