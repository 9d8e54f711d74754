import type { ColorName } from "@/theme/colors";

type ControlColors = { background?: ColorName; foreground: ColorName };

const CONTROL_COLORS = {
  filled: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  surface: { background: "surface", foreground: "text" },
  /** For a control that lies on a primary fill. */
  inverted: { background: "onPrimary", foreground: "primary" },
  danger: { background: "dangerContainer", foreground: "danger" },
  link: { foreground: "primary" },
  plain: { foreground: "text" },
} satisfies Record<string, ControlColors>;

export type ControlVariant = keyof typeof CONTROL_COLORS;

export function getControlColors(variant: ControlVariant): ControlColors {
  return CONTROL_COLORS[variant];
}
