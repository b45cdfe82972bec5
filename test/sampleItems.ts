import { createItem } from "./createItem";

export const NUMBER_ITEM = createItem({ answer: "47", transcript: "siebenundvierzig" });
export const DATE_ITEM = createItem({
  category: "dates",
  answer: "03.07.2024",
  transcript: "der dritte Juli zweitausendvierundzwanzig",
});
export const TIME_ITEM = createItem({
  category: "times",
  answer: "7:30",
  accepted: ["19:30"],
  transcript: "halb acht",
});
export const MONEY_ITEM = createItem({ category: "money", answer: "12,50", transcript: "zwölf Euro fünfzig" });
export const PHONE_ITEM = createItem({ category: "phone", answer: "030 12", transcript: "null drei null, eins zwei" });
export const CONVERSATION_ITEM = createItem({
  category: "conversation",
  answerFormat: "money",
  answer: "600,00",
  promptText: "Wie viel kostet die Miete?",
  transcript: "Was kostet die Wohnung?\nSechshundert Euro im Monat.",
});
