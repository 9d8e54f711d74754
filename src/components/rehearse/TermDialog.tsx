import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui/Dialog";
import { TextField } from "@/components/ui/TextField";
import { MAX_TERM_WORD_COUNT, parseLookupTerm } from "@/domain/script/scriptLimits";

type Props = {
  /** The term to edit; absent when one is added. */
  term?: string;
  onSave: (term: string) => void;
  onClose: () => void;
};

export function TermDialog({ term, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [input, setInput] = useState(term ?? "");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedTerm = parseLookupTerm(input);
  const errorMessage = t("practice.rehearse.termInvalid", { limit: MAX_TERM_WORD_COUNT });

  function submitTerm() {
    if (parsedTerm === null) return setWasSubmitted(true);
    onSave(parsedTerm);
    onClose();
  }

  return (
    <Dialog
      title={term ? t("practice.rehearse.editWord", { term }) : t("practice.rehearse.addWord")}
      confirmLabel={t("common.save")}
      onConfirm={submitTerm}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="done"
        label={t("practice.rehearse.termLabel")}
        value={input}
        errorMessage={wasSubmitted && parsedTerm === null ? errorMessage : undefined}
        onChangeText={setInput}
        onSubmitEditing={submitTerm}
      />
    </Dialog>
  );
}
