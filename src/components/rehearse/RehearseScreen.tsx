import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui/Dialog";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";

import { PicksStep } from "./PicksStep";
import { ResultsStep } from "./ResultsStep";
import { ScriptStep } from "./ScriptStep";
import { useRehearsal } from "./useRehearsal";

/** The header's button and Android's back button send GO_BACK; the iOS swipe sends POP. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

export function RehearseScreen({ navigation }: ScreenProps<"Rehearse">) {
  const { t } = useTranslation();
  const rehearsal = useRehearsal();
  const { step, script } = rehearsal;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(script.trim() !== "", ({ data: { action } }) => {
    if (step !== "script" && BACK_ACTION_TYPES.includes(action.type)) rehearsal.goToPreviousStep();
    else setBlockedAction(action);
  });

  return (
    <Screen hasBottomInset={false}>
      {step === "script" && <ScriptStep rehearsal={rehearsal} />}
      {step === "picks" && <PicksStep rehearsal={rehearsal} />}
      {step === "results" && <ResultsStep rehearsal={rehearsal} />}
      {blockedAction && (
        <Dialog
          isDestructive
          title={t("practice.rehearse.discardTitle")}
          message={t("practice.rehearse.discardMessage")}
          confirmLabel={t("practice.rehearse.discard")}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
