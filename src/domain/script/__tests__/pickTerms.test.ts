import fc from "fast-check";

import { normalizePhrase } from "../../normalization";
import { pickTerms } from "../pickTerms";
import { MAX_TERM_WORD_COUNT } from "../scriptLimits";
import { Vocabulary } from "../vocabulary";

const COMMON_WORDS = `the a and as at by of on in is was we I it to said met with our for will new
  yesterday thank you film cast nice water schedule thorough grow business well known resume dear
  Monday see march future sleep why matters today works`.split(/\s+/);
const GUIDE_TERMS = ["Nice", "quinoa", "Hermès", "Dolce & Gabbana", "L'Oréal", "Saoirse"];
const VOCABULARY = new Vocabulary({ words: COMMON_WORDS, guideTerms: GUIDE_TERMS }, "en");

function listTerms(script: string, vocabulary = VOCABULARY) {
  return pickTerms(script, vocabulary).map(({ term }) => term);
}

describe("prose", () => {
  test("each pick has its reason, in the order of the script", () => {
    expect(pickTerms("The quinoa was ubiquitous in Ouagadougou.", VOCABULARY)).toEqual([
      { term: "quinoa", reason: "guide" },
      { term: "ubiquitous", reason: "rare" },
      { term: "Ouagadougou", reason: "name" },
    ]);
  });

  test.each([
    ["a sentence-initial capital is not a name", "Water is nice. Thank you.", []],
    [
      "a common first word is not part of a name",
      "Yesterday Niamh Algar said it.",
      ["Niamh Algar"],
    ],
    ["an everyday word may be part of a name", "We met in New Caledonia.", ["New Caledonia"]],
    ["a weekday is not part of a name", "On Monday Gruffudd said it.", ["Gruffudd"]],
    ["particles stay in a name", "We met Mies van der Rohe.", ["Mies van der Rohe"]],
    ["initials stay in a name", "It is by J. R. R. Tolkien.", ["J. R. R. Tolkien"]],
    ["a saint stays in a name", "We met in St. Louis.", ["St. Louis"]],
    ["a hyphen stays in a name", "We met Waller-Bridge today.", ["Waller-Bridge"]],
    ["a title is dropped", "We met Dr. Nguyen today.", ["Nguyen"]],
    ["a possessive ends a name", "It is Siobhan’s Ouagadougou film.", ["Siobhan", "Ouagadougou"]],
    ["a full stop ends a name", "We met Niamh. Gruffudd said it.", ["Niamh", "Gruffudd"]],
    ["curly quotes are dropped", "We said “ubiquitous” and ‘epitome’.", ["ubiquitous", "epitome"]],
    ["contractions are common", "We’ll see. It's well known, isn’t it?", []],
    ["a repeated term is picked once", "Epitome is the epitome of it.", ["Epitome"]],
    ["diacritics distinguish words", "We resume the résumé.", ["résumé"]],
    ["decomposed accents are composed", "It is the re\u0301sume\u0301.", ["résumé"]],
    ["a ligature from a PDF is expanded", "The \uFB01lm is new.", []],
    ["a soft hyphen is removed", "It is ubi\u00adquitous.", ["ubiquitous"]],
    [
      "links and numbers are ignored",
      "See https://example.org/qwerty at 1990s or zq@example.org",
      [],
    ],
    ["other scripts are ignored", "We said спасибо to 北京.", []],
    [
      "upper-case text makes no long name",
      "WE MET THE UBIQUITOUS CAST. THANK YOU.",
      ["UBIQUITOUS"],
    ],
    ["a heading is not a name", "Why Sleep Matters\n\nWe will see it today.", []],
    ["a greeting is not part of a name", "Dear Siobhan,\n\nThank you for it.", ["Siobhan"]],
  ])("%s", (_, script, expectedTerms) => {
    expect(listTerms(script)).toEqual(expectedTerms);
  });

  test("a German noun is not part of a name", () => {
    const words = ["die", "Kanzlerin", "sprach", "heute"];
    const vocabulary = new Vocabulary({ words, guideTerms: [] }, "de");
    expect(listTerms("Die Kanzlerin Angela Merkel sprach heute.", vocabulary)).toEqual([
      "Angela Merkel",
    ]);
  });

  test("a French elision is not part of a word", () => {
    const vocabulary = new Vocabulary({ words: ["voici", "et", "homme"], guideTerms: [] }, "fr");
    expect(listTerms("Voici l’homme et jusqu’à l’écureuil.", vocabulary)).toEqual(["écureuil"]);
  });
});

describe("guide terms", () => {
  test.each([
    ["the guide's spelling is used", "We met at HERMES today.", ["Hermès"]],
    ["a phrase is one pick", "We met at Dolce & Gabbana today.", ["Dolce & Gabbana"]],
    ["an elided name is one pick", "It is by L’Oreal.", ["L'Oréal"]],
    ["an everyday word needs a name's capital", "Nice film. It is nice.", []],
    ["a name that is an everyday word is picked", "We met in Nice.", ["Nice"]],
    ["a full name keeps its guide term", "We met Saoirse Ronan.", ["Saoirse", "Saoirse Ronan"]],
  ])("%s", (_, script, expectedTerms) => {
    expect(listTerms(script)).toEqual(expectedTerms);
  });
});

describe("lists", () => {
  test.each([
    ["lines", "water\nschedule\nWill March"],
    ["Windows lines with a byte order mark", "\uFEFFwater\r\nschedule\r\nWill March\r\n"],
    ["blank lines", "water\n\nschedule\n\nWill March"],
    ["commas", "water,schedule, Will March."],
    ["a final conjunction", "water, schedule, and Will March"],
    ["bullets", "• water\n- schedule\n* Will March"],
    ["numbers", "1. water\n2) schedule\n3. Will March"],
    ["spreadsheet cells", "water\tschedule\nWill March"],
    ["a heading", "Cast:\nwater\nschedule\nWill March"],
  ])("every entry is picked from %s", (_, script) => {
    expect(listTerms(script)).toEqual(["water", "schedule", "Will March"]);
  });

  test.each([" – ", " - ", ": ", " as ", " ........ ", "   "])(
    "a cast list with the separator '%s' gives both columns",
    (separator) => {
      expect(listTerms(`Chiwetel Ejiofor${separator}Othello\nWill March${separator}Iago`)).toEqual([
        "Chiwetel Ejiofor",
        "Othello",
        "Will March",
        "Iago",
      ]);
    },
  );

  test("a list between paragraphs is recognized", () => {
    const script = "We met the cast.\n\nWill March\nNiamh Algar\nIago\n\nThank you.";
    expect(listTerms(script)).toEqual(["Will March", "Niamh Algar", "Iago"]);
  });

  test("names in lower case stay whole", () => {
    expect(listTerms("niamh algar, pho, water")).toEqual(["niamh algar", "pho", "water"]);
  });

  test("bullet points of prose are not picked whole", () => {
    expect(listTerms("• Grow the business\n• Sleep is ubiquitous")).toEqual(["ubiquitous"]);
  });
});

test("any text gives distinct terms that the lookup accepts", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 6 }),
    fc.constantFrom("Niamh", "van", "the", "Nice", "J.", "’s", " ", " ", "\n", ", ", ". ", "-"),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: "max" }), (fragments) => {
      const terms = listTerms(fragments.join(""));
      expect(new Set(terms).size).toBe(terms.length);
      for (const term of terms) {
        expect(normalizePhrase(term).length).toBeGreaterThan(0);
        expect(normalizePhrase(term).length).toBeLessThanOrEqual(MAX_TERM_WORD_COUNT);
      }
    }),
    { seed: 9, numRuns: 200 },
  );
});
