import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChoiceProps } from "@/components/ui/option";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { DRILL_UNITS, GAP_CHOICES, REPEAT_COUNTS } from "@/domain/drill";
import type { DrillOptions } from "@/domain/queuePlan";

type Props = { options: DrillOptions; onChange: (changes: Partial<DrillOptions>) => void };

function LabelledChoice<Value extends string | number>(choiceProps: ChoiceProps<Value>) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="eyebrow" color="textSecondary">
        {choiceProps.label}
      </Text>
      <SegmentedControl {...choiceProps} />
    </View>
  );
}

export function DrillOptionFields({ options, onChange }: Props) {
  const { t, i18n } = useTranslation();

  return (
    <>
      <LabelledChoice
        label={t("practice.drill.unit")}
        options={DRILL_UNITS.map((value) => ({ value, label: t(`practice.drill.units.${value}`) }))}
        value={options.unit}
        onChange={(unit) => onChange({ unit })}
      />
      <LabelledChoice<number>
        label={t("practice.drill.repeatCount")}
        options={REPEAT_COUNTS.map((value) => ({
          value,
          label: value.toLocaleString(i18n.language),
        }))}
        value={options.repeatCount}
        onChange={(repeatCount) => onChange({ repeatCount })}
      />
      <LabelledChoice<number>
        label={t("practice.drill.gap")}
        options={GAP_CHOICES.map(({ name, ratio }) => ({
          value: ratio,
          label: t(`practice.drill.gaps.${name}`),
        }))}
        value={options.gapRatio}
        onChange={(gapRatio) => onChange({ gapRatio })}
      />
      <LabelledChoice
        label={t("practice.drill.order")}
        options={[
          { value: "inOrder", label: t("practice.drill.inOrder") },
          { value: "shuffled", label: t("practice.drill.shuffled") },
        ]}
        value={options.isShuffled ? "shuffled" : "inOrder"}
        onChange={(order) => onChange({ isShuffled: order === "shuffled" })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
