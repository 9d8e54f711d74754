import Animated, { useAnimatedProps, type DerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { MouthPose } from "@/domain/articulation/types";

import { getLayerAttributes, getLayerShape, type Drawing, type Layer } from "./layers";

type Props = {
  drawing: Drawing;
  pose: DerivedValue<MouthPose>;
  /** Playback time, which moves the dots of the air stream. */
  timeMs: DerivedValue<number>;
};

const AIRFLOW_UNITS_PER_MS = 0.05;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function AnimatedLayer({ layer, pose, timeMs }: Omit<Props, "drawing"> & { layer: Layer }) {
  const animatedProps = useAnimatedProps(() => ({
    ...getLayerShape(layer, pose.get()),
    strokeDashoffset: layer.isAirflow ? -timeMs.get() * AIRFLOW_UNITS_PER_MS : 0,
  }));
  return <AnimatedPath {...getLayerAttributes(layer)} animatedProps={animatedProps} />;
}

/** Fills its parent with a view of the mouth that follows `pose` on the UI thread. */
export function MouthDrawing({ drawing, pose, timeMs }: Props) {
  return (
    <Svg width="100%" height="100%" viewBox={drawing.viewBox}>
      {drawing.layers.map((layer) =>
        typeof layer.path === "string" && !layer.opacityField ? (
          <Path
            key={layer.name}
            {...getLayerAttributes(layer)}
            d={layer.path}
            opacity={layer.opacity}
          />
        ) : (
          <AnimatedLayer key={layer.name} layer={layer} pose={pose} timeMs={timeMs} />
        ),
      )}
    </Svg>
  );
}
