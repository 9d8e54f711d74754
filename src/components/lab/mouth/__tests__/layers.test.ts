import { getPoseAt } from "@/domain/articulation/keyframes";

import { DRAWINGS, getLayerShape } from "../layers";

/** Returns the functions reachable from `value` that the Babel plugin did not make worklets. */
function listPlainFunctions(value: any): string[] {
  if (typeof value === "function") {
    return value.__workletHash ? listPlainFunctions(value.__closure) : [value.name];
  }
  return typeof value === "object" && value ? Object.values(value).flatMap(listPlainFunctions) : [];
}

// A browser has one thread and runs any function; a phone's UI thread throws on a plain one.
test("the mouth animation calls only worklets", () => {
  expect(listPlainFunctions([DRAWINGS, getLayerShape, getPoseAt])).toEqual([]);
});
