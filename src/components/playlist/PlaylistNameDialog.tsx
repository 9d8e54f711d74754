import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/components/ui/Dialog";
import { TextField } from "@/components/ui/TextField";
import { findPlaylistNameError, MAX_PLAYLIST_NAME_LENGTH } from "@/domain/playlistName";

type Props = {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** Resolves to whether the name was saved. The dialog keeps the text when it was not. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
};

export function PlaylistNameDialog({
  title,
  confirmLabel,
  initialName = "",
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const nameError = findPlaylistNameError(name);

  async function submitName() {
    setIsSubmitted(true);
    if (nameError) {
      return;
    }
    const isSaved = await onSubmit(name);
    setHasSaveFailed(!isSaved);
    if (isSaved) {
      onClose();
    }
  }

  function getErrorMessage(): string | undefined {
    if (nameError === "tooLong") {
      return t("saved.nameTooLong", { limit: MAX_PLAYLIST_NAME_LENGTH });
    }
    if (nameError === "empty" && isSubmitted) {
      return t("saved.nameEmpty");
    }
    return hasSaveFailed ? t("common.saveFailed") : undefined;
  }

  return (
    <Dialog title={title} confirmLabel={confirmLabel} onConfirm={submitName} onCancel={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("saved.playlistName")}
        placeholder={t("saved.playlistNamePlaceholder")}
        value={name}
        errorMessage={getErrorMessage()}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
