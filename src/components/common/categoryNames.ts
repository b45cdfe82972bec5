import type { Category } from "@/data/packSchemas";

export const CATEGORY_NAMES: Record<Category, { english: string; german: string }> = {
  numbers: { english: "Numbers", german: "Zahlen" },
  dates: { english: "Dates", german: "Datum" },
  times: { english: "Times", german: "Uhrzeit" },
  money: { english: "Money", german: "Preise" },
  phone: { english: "Phone", german: "Telefon" },
  conversation: { english: "Conversations", german: "Gespräche" },
};
