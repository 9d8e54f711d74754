import type { ComponentProps } from "react";

import { Badge } from "@/components/ui/Badge";
import { useTheme } from "@/theme/ThemeContext";

type Props = Omit<ComponentProps<typeof Badge>, "tint">;

/** A badge that is readable over any video or thumbnail. */
export function MediaBadge(badgeProps: Props) {
  const { colors } = useTheme();
  const tint = { background: colors.mediaOverlay, foreground: colors.onMediaOverlay };
  return <Badge {...badgeProps} tint={tint} />;
}
