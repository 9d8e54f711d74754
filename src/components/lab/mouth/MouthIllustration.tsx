import Svg, { Path } from "react-native-svg";

import { SAMPLE_POSE } from "@/domain/articulation/createMouthPose";

import { FRONT_VIEW, getLayerAttributes, getLayerShape, SIDE_VIEW } from "./layers";

type Props = {
  view: "front" | "side";
  size: number;
};

/** A still, decorative drawing of the mouth. */
export function MouthIllustration({ view, size }: Props) {
  const { viewBox, layers } = view === "front" ? FRONT_VIEW : SIDE_VIEW;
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
