import type { ItemDraft } from "../itemDraft";
import { type ConversationScript, VARIANT_INDEXES } from "./conversationScript";
import { renderScript } from "./renderScript";
import { ADDRESS_SCRIPTS } from "./topics/addresses";
import { APPOINTMENT_SCRIPTS } from "./topics/appointments";
import { BIRTHDAY_SCRIPTS } from "./topics/birthdays";
import { ORDER_SCRIPTS } from "./topics/orders";
import { PRICE_SCRIPTS } from "./topics/prices";
import { RENT_SCRIPTS } from "./topics/rent";
import { SALARY_SCRIPTS } from "./topics/salaries";
import { TRAVEL_SCRIPTS } from "./topics/travel";

export const CONVERSATION_SCRIPTS: ConversationScript[] = [
  ...APPOINTMENT_SCRIPTS,
  ...PRICE_SCRIPTS,
  ...SALARY_SCRIPTS,
  ...RENT_SCRIPTS,
  ...BIRTHDAY_SCRIPTS,
  ...ORDER_SCRIPTS,
  ...ADDRESS_SCRIPTS,
  ...TRAVEL_SCRIPTS,
];

export function listConversationDrafts(): ItemDraft[] {
  return CONVERSATION_SCRIPTS.flatMap((script) =>
    VARIANT_INDEXES.map((variantIndex) => renderScript(script, variantIndex)),
  );
}
