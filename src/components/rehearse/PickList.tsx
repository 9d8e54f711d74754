import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCell } from "@/components/ui/ListCell";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import {
  clearSelection,
  type EditablePick,
  listSelectedTerms,
  selectMostPicks,
  togglePick,
} from "@/domain/script/pickSelection";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { PickRow } from "./PickRow";

type Props = {
  picks: EditablePick[];
  onChange: (picks: EditablePick[]) => void;
  onEdit: (term: string) => void;
};

export function PickList({ picks, onChange, onEdit }: Props) {
  const { t } = useTranslation();
  const selectedCount = listSelectedTerms(picks).length;
  const hasSelection = selectedCount > 0;

  const header = (
    <>
      <Text color="textSecondary">{t("practice.rehearse.picksHint")}</Text>
      <SectionHeader
        title={t("practice.rehearse.selectedCount", {
          selected: selectedCount,
          total: picks.length,
        })}
        trailing={
          <Button
            size="small"
            variant="link"
            label={t(hasSelection ? "practice.rehearse.selectNone" : "practice.rehearse.selectAll")}
            onPress={() => onChange(hasSelection ? clearSelection(picks) : selectMostPicks(picks))}
          />
        }
      />
    </>
  );

  return (
    <FlashList
      data={picks}
      keyExtractor={(pick) => pick.term}
      // An added word is inserted first and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={({ item: pick, index }) => (
        <ListCell index={index} rowCount={picks.length}>
          <PickRow
            pick={pick}
            onToggle={() => onChange(togglePick(picks, pick.term))}
            onEdit={() => onEdit(pick.term)}
          />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4, paddingBottom: 24 },
});
