import { findPlaylistNameError } from "../playlistName";

it.each([
  ["white space alone", " \n ", "empty"],
  ["60 letters", "a".repeat(60), null],
  ["60 emoji", "🎧".repeat(60), null],
  ["61 letters", "a".repeat(61), "tooLong"],
])("validates a name of %s", (_description, name, expected) => {
  expect(findPlaylistNameError(name)).toBe(expected);
});
