import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { DRAWINGS, VIEW_NAMES, type ViewName } from "./mouth/layers";
import { MouthDrawing } from "./mouth/MouthDrawing";
import type { MouthAnimation } from "./useMouthAnimation";

type Props = { mouth: MouthAnimation; symbol: string };

/** The two views side by side. Tapping one enlarges it to the full width. */
export function MouthViews({ mouth, symbol }: Props) {
  const { t } = useTranslation();
  const [expandedView, setExpandedView] = useState<ViewName | null>(null);

  return (
    <View style={styles.row}>
      {(expandedView ? [expandedView] : VIEW_NAMES).map((view) => (
        <Touchable
          key={view}
          aria-label={t(`lab.viewLabels.${view}`, { symbol })}
          aria-expanded={view === expandedView}
          onPress={() => setExpandedView(expandedView ? null : view)}
          style={styles.view}
        >
          <Card style={styles.card}>
            <View style={styles.drawing}>
              <MouthDrawing drawing={DRAWINGS[view]} pose={mouth.pose} timeMs={mouth.timeMs} />
            </View>
            <View style={styles.caption}>
              <Text
                isCentered
                variant="eyebrow"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                style={styles.label}
              >
                {t(`lab.views.${view}`)}
              </Text>
              <Icon name={expandedView ? "contract" : "expand"} size={12} color="textSecondary" />
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  view: { flex: 1 },
  card: { flexGrow: 1, padding: 0 },
  drawing: { width: "100%", aspectRatio: 1 },
  caption: {
    flexDirection: "row",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    padding: 7,
  },
  label: { flexShrink: 1 },
});
