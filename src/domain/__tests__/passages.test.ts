import { groupPassages } from "../passages";
import { createTranscript } from "./transcriptFactory";

test("sentences join until a paragraph starts", () => {
  const segments = createTranscript(["One.", "Two.", "Three."]);
  segments[2]!.startsParagraph = true;
  expect(groupPassages(segments)).toMatchObject([
    { text: "One. Two.", segmentIndexes: [0, 1], endMs: segments[1]!.endMs },
    { text: "Three.", segmentIndexes: [2], startsParagraph: true },
  ]);
});

test("a long paragraph continues in another passage, without splitting a sentence", () => {
  const passages = groupPassages(createTranscript(Array(3).fill("word ".repeat(30))));
  expect(passages).toMatchObject([
    { segmentIndexes: [0, 1] },
    { segmentIndexes: [2], startsParagraph: false },
  ]);
});
