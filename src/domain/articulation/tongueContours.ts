import { interpolatePoints, type Point } from "./geometry";
import type { Articulation, Manner, Place } from "./types";

// Every contour has the same nine points, so that any two morph without folding:
// underside, lower tip, upper tip, blade, front, middle, back, upper root, lower root.
type Contour = readonly Point[];

// prettier-ignore
const VOWEL_CORNERS = {
  frontClose: [[82, 128], [66, 115], [69, 102], [84, 88], [106, 76], [132, 79], [153, 101], [162, 132], [163, 162]],
  frontOpen: [[88, 150], [72, 139], [75, 128], [90, 117], [112, 110], [138, 111], [162, 122], [176, 143], [175, 168]],
  backClose: [[98, 134], [85, 122], [88, 110], [104, 99], [126, 86], [152, 80], [174, 97], [178, 130], [171, 162]],
  backOpen: [[93, 155], [79, 144], [82, 134], [100, 127], [124, 120], [152, 114], [179, 121], [194, 143], [186, 170]],
} satisfies Record<string, Contour>;

// prettier-ignore
const CONTOURS = {
  interdental: [[70, 120], [45, 116], [45, 109], [70, 106], [100, 100], [132, 97], [160, 107], [175, 134], [172, 164]],
  alveolarClosure: [[84, 119], [66, 99], [69, 88], [84, 88], [106, 93], [134, 93], [161, 104], [175, 133], [171, 164]],
  alveolarGroove: [[84, 121], [66, 104], [69, 95], [83, 90], [106, 93], [134, 93], [161, 104], [176, 133], [172, 164]],
  alveolarLateral: [[86, 121], [68, 98], [71, 87], [83, 92], [106, 106], [136, 102], [164, 106], [181, 133], [175, 164]],
  alveolarTap: [[88, 119], [72, 96], [75, 86], [87, 92], [108, 101], [136, 99], [164, 107], [181, 134], [175, 164]],
  postalveolarClosure: [[90, 119], [74, 97], [77, 85], [90, 74], [110, 76], [136, 84], [159, 103], [170, 133], [167, 163]],
  postalveolarGroove: [[90, 121], [74, 102], [78, 91], [92, 80], [111, 77], [136, 84], [159, 103], [170, 133], [167, 163]],
  rhotic: [[98, 121], [87, 97], [91, 85], [102, 91], [118, 101], [142, 99], [169, 108], [188, 136], [180, 166]],
  palatalClosure: [[82, 128], [67, 115], [70, 101], [86, 79], [106, 65], [134, 69], [155, 97], [163, 131], [163, 162]],
  palatalGroove: [[82, 128], [66, 115], [69, 102], [85, 86], [107, 72], [133, 74], [154, 99], [162, 132], [163, 162]],
  velarClosure: [[92, 136], [77, 124], [80, 112], [99, 100], [126, 82], [156, 70], [176, 90], [179, 128], [171, 162]],
  velarGroove: [[92, 136], [77, 124], [80, 112], [99, 102], [127, 86], [156, 77], [175, 95], [179, 129], [171, 162]],
  uvularGroove: [[92, 137], [77, 125], [80, 114], [101, 109], [131, 99], [163, 91], [183, 107], [189, 135], [178, 165]],
} satisfies Record<string, Contour>;

/** For each place, the contour by manner. `other` serves the manners that are not listed. */
const CONSONANT_CONTOURS: Partial<Record<Place, Partial<Record<Manner | "other", Contour>>>> = {
  dental: { other: CONTOURS.interdental },
  alveolar: {
    fricative: CONTOURS.alveolarGroove,
    lateral: CONTOURS.alveolarLateral,
    tap: CONTOURS.alveolarTap,
    trill: CONTOURS.alveolarTap,
    other: CONTOURS.alveolarClosure,
  },
  postalveolar: {
    plosive: CONTOURS.postalveolarClosure,
    fricative: CONTOURS.postalveolarGroove,
    other: CONTOURS.rhotic,
  },
  palatal: {
    nasal: CONTOURS.palatalClosure,
    lateral: CONTOURS.palatalClosure,
    fricative: CONTOURS.palatalGroove,
  },
  velar: {
    plosive: CONTOURS.velarClosure,
    nasal: CONTOURS.velarClosure,
    fricative: CONTOURS.velarGroove,
  },
  uvular: { other: CONTOURS.uvularGroove },
};

/**
 * Returns the tongue's outline in the side view. Vowels, glides and consonants that do not use
 * the tongue take their shape from the four corners of the vowel chart.
 */
export function getTongueContour({ place, manner, tongueX, tongueY }: Articulation): Contour {
  const contours = CONSONANT_CONTOURS[place];
  const { frontOpen, backOpen, frontClose, backClose } = VOWEL_CORNERS;
  return (
    contours?.[manner] ??
    contours?.other ??
    interpolatePoints(
      interpolatePoints(frontOpen, backOpen, tongueX),
      interpolatePoints(frontClose, backClose, tongueX),
      tongueY,
    )
  );
}
