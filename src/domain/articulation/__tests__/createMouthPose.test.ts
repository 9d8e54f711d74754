import {
  getLowerLipEdge,
  getRoof,
  getUpperLipEdge,
  getVelum,
  PHARYNX_WALL,
  PLACE_POINTS,
} from "../anatomy";
import { getLipMetrics } from "../frontView";
import { findNearestPoint, getDistance, type Point } from "../geometry";
import { getPose, INVENTORY } from "./inventory";

const VOWELS = Object.keys(INVENTORY).filter((symbol) => INVENTORY[symbol]![0]!.manner === "vowel");

function getGap(polyline: readonly Point[], point: Point) {
  return getDistance(findNearestPoint(polyline, point), point);
}

/** The narrowest gap between the tongue and the roof; 0 where the tongue presses into it. */
function getRoofGap(symbol: string, poseIndex = 0) {
  const { tongue, velumOpening } = getPose(symbol, poseIndex);
  const roof = getRoof(velumOpening).slice(1);
  const gaps = tongue.slice(2, 7).map((point) => {
    const [, roofY] = findNearestPoint(roof, point);
    return point[1] <= roofY ? 0 : getGap(roof, point);
  });
  return Math.min(...gaps);
}

function getVelumGap(symbol: string) {
  return Math.min(
    ...getVelum(getPose(symbol).velumOpening).map((point) => getGap(PHARYNX_WALL, point)),
  );
}

describe("vowels", () => {
  const getMarker = (symbol: string) => getPose(symbol).constriction;

  it("puts /i/ further front than every other vowel", () => {
    // The marker of an r-coloured vowel is at the raised tip, not on the vowel chart.
    const others = VOWELS.filter((symbol) => !["i", "iː", "ɚ", "ɝ"].includes(symbol));
    expect(getMarker("i")[0]).toBeLessThan(
      Math.min(...others.map((symbol) => getMarker(symbol)[0])),
    );
  });

  it("puts /u/ as high as /i/ and as far back as /ɑ/", () => {
    expect(Math.abs(getMarker("u")[1] - getMarker("i")[1])).toBeLessThan(10);
    expect(Math.abs(getMarker("u")[0] - getMarker("ɑ")[0])).toBeLessThan(10);
  });

  it("puts /ɑ/ lower than every other vowel", () => {
    expect(getMarker("ɑ")[1]).toBe(Math.max(...VOWELS.map((symbol) => getMarker(symbol)[1])));
  });

  it("gives /y/ the tongue of /i/ and the lips of /u/", () => {
    expect(getDistance(getMarker("y"), getMarker("i"))).toBeLessThan(5);
    expect(getLipMetrics(getPose("y"))).toEqual(getLipMetrics(getPose("u")));
  });

  it("opens the lips less than half as wide for /u/ as for /i/", () => {
    const getWidth = (symbol: string) => getLipMetrics(getPose(symbol)).innerHalfWidth;
    expect(getWidth("u")).toBeLessThan(getWidth("i") / 2);
  });

  it("never lets the tongue touch the roof", () => {
    expect(VOWELS.filter((symbol) => getRoofGap(symbol) < 4)).toEqual([]);
  });
});

describe("consonants", () => {
  it("orders /p f θ s ʃ ç k ʁ/ from the lips to the uvula", () => {
    const positions = [..."pfθsʃçkʁ"].map((symbol) => getPose(symbol).constriction[0]);
    expect(positions).toEqual([...new Set(positions)].sort((left, right) => left - right));
  });

  it.each([..."tnlsʃçɲkŋxʁθ"])("brings the tongue to the place of /%s/", (symbol) => {
    const { tongue, constriction } = getPose(symbol);
    expect(getGap(tongue, constriction)).toBeLessThan(7);
  });

  it.each([..."tdnlɲkɡŋ"])("closes the tongue against the roof for /%s/", (symbol) => {
    expect(getRoofGap(symbol)).toBeLessThan(1);
  });

  it.each([..."sʃçxʁ"])("leaves a narrow gap for /%s/", (symbol) => {
    expect(getRoofGap(symbol)).toBeGreaterThan(2);
    expect(getRoofGap(symbol)).toBeLessThan(8);
  });

  it("releases /tʃ/ from a closure into /ʃ/", () => {
    expect(getRoofGap("tʃ", 0)).toBeLessThan(1);
    expect(getPose("tʃ", 1)).toEqual(getPose("ʃ"));
  });

  it("closes the lips for /p/", () => {
    expect(getLowerLipEdge(getPose("p"))).toEqual(getUpperLipEdge(getPose("p")));
  });

  it("puts the lower lip against the upper teeth for /f/", () => {
    expect(getDistance(getLowerLipEdge(getPose("f")), PLACE_POINTS.labiodental)).toBeLessThan(3);
  });

  it("puts the tongue tip past the upper teeth for /θ/", () => {
    expect(getPose("θ").tongue[2]![0]).toBeLessThan(PLACE_POINTS.dental[0]);
  });

  it("closes the vocal folds for /ʔ/ and parts them for /h/", () => {
    expect([getPose("ʔ").glottisOpening, getPose("h").glottisOpening]).toEqual([0, 1]);
  });

  it("ends the air stream at the closure of /k/", () => {
    expect(getPose("k").airway.at(-1)).toEqual(PLACE_POINTS.velar);
  });
});

it("lowers the soft palate for the nasals only", () => {
  const nasals = Object.keys(INVENTORY).filter((symbol) => getVelumGap(symbol) > 8);
  expect(nasals).toEqual(["m", "n", "ɲ", "ŋ", "ɑ̃", "ɛ̃", "ɔ̃", "œ̃", "ã"]);
});

it("gives every pose the same point counts, so that any two can morph", () => {
  const pointCounts = Object.keys(INVENTORY).map((symbol) => {
    const { tongue, airway } = getPose(symbol);
    return `${tongue.length} ${airway.length}`;
  });
  expect(new Set(pointCounts).size).toBe(1);
});
