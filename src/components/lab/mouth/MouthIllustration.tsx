import Svg, { Path } from "react-native-svg";

import { SAMPLE_POSE } from "@/domain/articulation/createMouthPose";

import { DRAWINGS, getLayerAttributes, getLayerShape, type ViewName } from "./layers";

type Props = {
  view: ViewName;
  size: number;
};

/** A still, decorative drawing of the mouth. */
export function MouthIllustration({ view, size }: Props) {
  const { viewBox, layers } = DRAWINGS[view];
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      {layers.map((layer) => (
        <Path
          key={layer.name}
          {...getLayerAttributes(layer)}
          {...getLayerShape(layer, SAMPLE_POSE)}
        />
      ))}
    </Svg>
  );
}
