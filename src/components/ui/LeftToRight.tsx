import { View, type ViewProps } from "react-native";

/** For transcripts, phonemes, playback controls and timelines, which never mirror. */
export function LeftToRight({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[{ direction: "ltr" }, style]} />;
}
