import { fireEvent, screen } from "@testing-library/react-native";

import { CATEGORY_NAMES } from "@/components/common/categoryNames";
import { MAX_ANSWER_LENGTH } from "@/data/answerFormats";

import { renderWithPacks } from "../renderApp";
import { startDrill, typeKeys } from "../runActions";
import { CONVERSATION_ITEM, DATE_ITEM, MONEY_ITEM, NUMBER_ITEM, PHONE_ITEM, TIME_ITEM } from "../sampleItems";
import { getButton, waitMs } from "../userActions";

async function openPad(item = NUMBER_ITEM) {
  await renderWithPacks([[item]]);
  await startDrill(CATEGORY_NAMES[item.category].english);
}

const getAnswerField = () => screen.getByLabelText(/^Your answer/);

test.each([
  ["numbers", [], "Zahl", NUMBER_ITEM],
  ["dates", ["Dot"], "TT.MM.JJJJ", DATE_ITEM],
  ["times", ["Colon"], "HH:MM", TIME_ITEM],
  ["money", ["Comma"], "0,00 €", MONEY_ITEM],
  ["phone", ["Space"], "Ziffern", PHONE_ITEM],
  ["a conversation about money", ["Comma"], "0,00 €", CONVERSATION_ITEM],
])("the pad for %s has the extra keys %j and the hint %s", async (_, expectedKeys, expectedHint, item) => {
  await openPad(item);

  const extraKeys = screen.queryAllByRole("button", { name: /^(Dot|Colon|Comma|Space)$/ });
  expect(extraKeys.map((key) => key.props.accessibilityLabel)).toEqual(expectedKeys);
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test("a key types on touchStart, and not again on press", async () => {
  await openPad();
  fireEvent(getButton("4"), "touchStart");
  expect(getAnswerField()).toHaveAccessibleName("Your answer: 4");

  fireEvent.press(getButton("4"));
  expect(getAnswerField()).toHaveAccessibleName("Your answer: 4");
});

test("a second touch types before the first has ended", async () => {
  await openPad();
  fireEvent(getButton("4"), "touchStart");
  fireEvent(getButton("7"), "touchStart");
  fireEvent.press(getButton("4"));

  expect(getAnswerField()).toHaveAccessibleName("Your answer: 47");
});

test("a touch that slid off a key does not suppress a later activation", async () => {
  await openPad();
  fireEvent(getButton("4"), "touchStart");
  fireEvent(getButton("4"), "touchEnd");
  await waitMs(2000);
  fireEvent.press(getButton("4"));

  expect(getAnswerField()).toHaveAccessibleName("Your answer: 44");
});

test("a key that is activated without a touch types once", async () => {
  await openPad();
  typeKeys("4");
  fireEvent.press(getButton("4"));

  expect(getAnswerField()).toHaveAccessibleName("Your answer: 44");
});

test("Backspace removes the last character", async () => {
  await openPad();
  typeKeys("123");
  fireEvent.press(getButton("Backspace"));

  expect(getAnswerField()).toHaveAccessibleName("Your answer: 12");
});

test.each(["longPress", "accessibilityAction"])("%s on Backspace clears the answer", async (eventName) => {
  await openPad();
  typeKeys("123");
  fireEvent(getButton("Backspace"), eventName, { nativeEvent: { actionName: "longpress" } });

  expect(getAnswerField()).toHaveAccessibleName(/^Your answer is empty/);
});

test("the answer ends at its maximum length", async () => {
  await openPad();
  typeKeys("1".repeat(MAX_ANSWER_LENGTH + 1));

  expect(getAnswerField()).toHaveAccessibleName(`Your answer: ${"1".repeat(MAX_ANSWER_LENGTH)}`);
});

test("Check is disabled until something is typed", async () => {
  await openPad();
  expect(getButton("Check")).toBeDisabled();

  typeKeys("4");
  expect(getButton("Check")).toBeEnabled();
});
