import { getInstructionKeys } from "../instructions";
import { INVENTORY } from "./inventory";

it.each([
  ["p", "place.bilabialContact manner.plosive voicing.voiceless"],
  ["ʃ", "place.postalveolarGap lips.rounded manner.fricative voicing.voiceless"],
  ["ŋ", "place.velarContact manner.nasal voicing.voiced"],
  ["ɹ", "place.rhotic lips.rounded manner.approximant voicing.voiced"],
  ["dʒ", "place.postalveolarContact lips.rounded manner.affricate voicing.voiced"],
  ["yː", "jaw.narrow tongue.high.front lips.rounded manner.longVowel"],
  ["ɑ̃", "jaw.wide tongue.low.back lips.relaxed manner.nasalVowel"],
  ["aʊ", "jaw.wide tongue.low.central lips.relaxed glide.back"],
])("explains /%s/", (symbol, expectedKeys) => {
  expect(getInstructionKeys(symbol, INVENTORY[symbol]!).join(" ")).toBe(expectedKeys);
});
