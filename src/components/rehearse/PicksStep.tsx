import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StateView } from "@/components/ui/StateView";
import { Text } from "@/components/ui/Text";
import { listSelectedTerms, savePick } from "@/domain/script/pickSelection";
import { MAX_LOOKUP_TERM_COUNT } from "@/domain/script/scriptLimits";

import { PickList } from "./PickList";
import { TermDialog } from "./TermDialog";
import type { Rehearsal } from "./useRehearsal";

type Props = { rehearsal: Rehearsal };

export function PicksStep({ rehearsal: { picks, setPicks, lookup } }: Props) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ editedTerm?: string } | null>(null);
  const selectedCount = listSelectedTerms(picks).length;
  const isOverLimit = selectedCount > MAX_LOOKUP_TERM_COUNT;
  const openAddDialog = () => setDialog({});

  return (
    <>
      <ScreenHeader title={t("practice.rehearse.picksTitle")}>
        {picks.length > 0 && (
          <IconButton
            icon="add"
            variant="tonal"
            label={t("practice.rehearse.addWord")}
            onPress={openAddDialog}
          />
        )}
      </ScreenHeader>
      {picks.length === 0 ? (
        <ScrollBody>
          <StateView
            icon="checkmark-done"
            title={t("practice.rehearse.noPicksTitle")}
            message={t("practice.rehearse.noPicksMessage")}
          >
            <Button icon="add" label={t("practice.rehearse.addWord")} onPress={openAddDialog} />
          </StateView>
        </ScrollBody>
      ) : (
        <>
          <PickList
            picks={picks}
            onChange={setPicks}
            onEdit={(editedTerm) => setDialog({ editedTerm })}
          />
          <BottomBar isRaised>
            {lookup.isError && <Notice isError message={t("practice.rehearse.lookUpFailed")} />}
            {isOverLimit && (
              <Notice
                message={t("practice.rehearse.tooManyPicks", { limit: MAX_LOOKUP_TERM_COUNT })}
              />
            )}
            <Button
              icon="search"
              label={t("practice.rehearse.lookUp", { count: selectedCount })}
              isDisabled={selectedCount === 0 || isOverLimit}
              isBusy={lookup.isPending}
              onPress={lookup.run}
            />
            <Text isCentered variant="caption" color="textSecondary">
              {t("practice.rehearse.usesOneSearch")}
            </Text>
          </BottomBar>
        </>
      )}
      {dialog && (
        <TermDialog
          term={dialog.editedTerm}
          onSave={(term) => setPicks(savePick(picks, term, dialog.editedTerm))}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
