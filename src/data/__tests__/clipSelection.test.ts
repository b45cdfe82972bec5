import seedrandom from "seedrandom";

import { createClips, createItems } from "../../../test/createClips";
import { createItem } from "../../../test/createItem";
import { balanceCategories, rankClips } from "../clipSelection";

const NO_PREFERENCES = { voicePref: "any", recentItemIds: [] };

const rankItems = (items, preferences, seed = "test") =>
  rankClips(createClips(items), preferences, seedrandom(seed)).map((clip) => clip.item);

test("recency is relaxed before voice", () => {
  const items = [
    createItem({ answer: "1", voice: "male" }),
    createItem({ answer: "2", voice: "male" }),
    createItem({ answer: "3", voice: "female" }),
    createItem({ answer: "4", voice: "female" }),
  ];

  expect(rankItems(items, { voicePref: "male", recentItemIds: ["numbers-2", "numbers-4"] })).toEqual(items);
});

test("a number that both voices speak repeats only after all others", () => {
  const maleItems = createItems(10, { voice: "male" }).map((item) => ({ ...item, id: `${item.id}-male` }));
  const firstItems = rankItems([...createItems(10), ...maleItems], NO_PREFERENCES).slice(0, 10);

  expect(new Set(firstItems.map((item) => item.answer)).size).toBe(10);
});

test("the order depends on the random source", () => {
  const items = createItems(20);

  expect(rankItems(items, NO_PREFERENCES, "first")).not.toEqual(rankItems(items, NO_PREFERENCES, "second"));
});

test("balancing alternates the categories until the smaller one is used up", () => {
  const clips = createClips([...createItems(4), ...createItems(2, { category: "phone" })]);
  const answers = balanceCategories(clips, seedrandom("test")).map((clip) => clip.item.answer);

  expect(answers).toEqual(["1", "1", "2", "2", "3", "4"]);
});
