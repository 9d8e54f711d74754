import { useMutation } from "@tanstack/react-query";
import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProToolPitch } from "@/components/practice/ProToolPitch";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { DrillOptions, QueueItem } from "@/domain/queuePlan";
import { useQuota } from "@/hooks/useQuota";
import { useQuotaGate } from "@/hooks/useQuotaGate";
import { useAppNavigation } from "@/navigation/routes";

import { DrillOptionFields } from "./DrillOptionFields";
import { useDrillOptions } from "./useDrillOptions";

type Props = Pick<ComponentProps<typeof Button>, "variant" | "size" | "isDisabled" | "style"> & {
  /** The list's name. */
  title: string;
  /** The items, or a function that loads them when the drill starts. */
  items: QueueItem[] | ((options: DrillOptions) => Promise<QueueItem[]>);
  /** Shown below the options. */
  footnote?: string;
};

/** Opens the drill options for a list, and then plays the drill. */
export function DrillButton({ title, items, footnote, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useQuota().isToolLocked("practice");
  const { requireProTool } = useQuotaGate();
  const [options, updateOptions] = useDrillOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const itemLoading = useMutation({
    mutationFn: async () => (Array.isArray(items) ? items : items(options)),
  });

  function closeSheet() {
    // Also detaches the `onSuccess` of a pending load, so that a dismissed drill does not start.
    itemLoading.reset();
    setIsSheetOpen(false);
  }

  function startDrill() {
    // The sheet would cover Paywall.
    if (isLocked) closeSheet();
    requireProTool("practice", () =>
      itemLoading.mutate(undefined, {
        onSuccess: (loadedItems) => {
          setIsSheetOpen(false);
          navigation.navigate("ClipQueue", { title, items: loadedItems, drill: options });
        },
        // After a purchase the sheet is closed, and it must open again to show the error.
        onError: () => setIsSheetOpen(true),
      }),
    );
  }

  // The error replaces the pitch, so that a small phone still shows the start button.
  function renderIntroduction() {
    if (itemLoading.isError) return <Notice isError message={t("practice.drill.loadFailed")} />;
    if (isLocked) return <ProToolPitch message={t("practice.drill.pitch")} />;
    return <Text color="textSecondary">{t("practice.drill.pitch")}</Text>;
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="barbell"
        {...buttonProps}
        label={t("practice.drill.title")}
        isBusy={itemLoading.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("practice.drill.title")} onClose={closeSheet}>
          {renderIntroduction()}
          <DrillOptionFields options={options} onChange={updateOptions} />
          {footnote !== undefined && (
            <Text variant="caption" color="textSecondary">
              {footnote}
            </Text>
          )}
          <Button
            icon={isLocked ? "lock-closed" : "play"}
            label={t("practice.drill.start")}
            isBusy={itemLoading.isPending}
            onPress={startDrill}
            style={styles.startButton}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  startButton: { marginTop: 8 },
});
