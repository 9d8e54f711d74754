import { Badge } from "@/components/ui/Badge";
import type { IconName } from "@/components/ui/Icon";
import type { Level } from "@/domain/stories";
import type { TintName } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";

type Props = { level: Level; icon?: IconName };

const LEVEL_TINTS: Record<Level, TintName> = { A1: "green", A2: "teal", B1: "amber", B2: "purple" };

export function LevelBadge({ level, icon }: Props) {
  const { tints } = useTheme();
  return <Badge label={level} icon={icon} tint={tints[LEVEL_TINTS[level]]} />;
}
