import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import type { Guide, GuideEntry } from "@/data/generated";
import { useDefaultAccent } from "@/hooks/useSettings";
import { useAppNavigation } from "@/navigation/routes";

type Props = { guide: Guide; entry: GuideEntry };

const STEP_BUTTON_SIZE = 52;

export function EntryControls({ guide, entry }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lang, entries } = guide;
  const accent = useDefaultAccent(lang);
  const previousEntry = entries[entries.indexOf(entry) - 1];
  const nextEntry = entries[entries.indexOf(entry) + 1];

  return (
    <BottomBar isRaised style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t("guides.previousWord")}
        variant="tonal"
        size={STEP_BUTTON_SIZE}
        isDisabled={!previousEntry}
        onPress={() => navigation.setParams({ term: previousEntry?.term })}
      />
      <Button
        icon="flask"
        label={t("guides.openLab")}
        onPress={() =>
          navigation.navigate("Lab", { word: entry.term, lang, accent, preferGuide: true })
        }
        style={styles.labButton}
      />
      <IconButton
        icon="chevron-forward"
        label={t("guides.nextWord")}
        variant="tonal"
        size={STEP_BUTTON_SIZE}
        isDisabled={!nextEntry}
        onPress={() => navigation.setParams({ term: nextEntry?.term })}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  labButton: { flex: 1 },
});
