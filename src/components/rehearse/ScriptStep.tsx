import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PrivacyNote } from "@/components/practice/PrivacyNote";
import { ProToolPitch } from "@/components/practice/ProToolPitch";
import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { countScriptWords, MAX_SCRIPT_WORD_COUNT } from "@/domain/script/scriptLimits";

import type { Rehearsal } from "./useRehearsal";

type Props = { rehearsal: Rehearsal };

/** A fixed height makes a long script scroll inside the field, above the keyboard. */
const FIELD_HEIGHT_FRACTION = 0.36;

export function ScriptStep({ rehearsal }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { script, picking, isLocked } = rehearsal;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const wordCount = countScriptWords(script);

  function getErrorMessage(): string | undefined {
    if (wordCount === null) return t("practice.rehearse.tooLong", { limit: MAX_SCRIPT_WORD_COUNT });
    return wasSubmitted && wordCount === 0 ? t("practice.rehearse.empty") : undefined;
  }

  function submitScript() {
    setWasSubmitted(true);
    if (!wordCount) return;
    Keyboard.dismiss();
    picking.run();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top}
      style={styles.step}
    >
      <ScreenHeader title={t("practice.rehearse.title")} />
      <ScrollBody automaticallyAdjustKeyboardInsets={false} keyboardDismissMode="on-drag">
        {isLocked ? (
          <ProToolPitch message={t("practice.rehearse.pitch")} />
        ) : (
          <Text color="textSecondary">{t("practice.rehearse.pitch")}</Text>
        )}
        <TextField
          multiline
          autoCorrect={false}
          textAlignVertical="top"
          label={t("practice.rehearse.scriptLabel")}
          placeholder={t("practice.rehearse.placeholder")}
          value={script}
          errorMessage={getErrorMessage()}
          onChangeText={rehearsal.setScript}
          style={{ height: windowHeight * FIELD_HEIGHT_FRACTION }}
        />
        {wordCount !== null && wordCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.wordCount}>
            {t("common.wordCount", { count: wordCount })}
          </Text>
        )}
        <PrivacyNote message={t("practice.rehearse.privacy")} />
      </ScrollBody>
      <BottomBar isRaised>
        {picking.isError && <Notice isError message={t("practice.rehearse.wordListFailed")} />}
        <Button
          icon={isLocked ? "lock-closed" : "sparkles"}
          label={t("practice.rehearse.findWords")}
          isDisabled={wordCount === null}
          isBusy={picking.isPending}
          onPress={submitScript}
        />
      </BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  wordCount: { alignSelf: "flex-end", marginTop: -6 },
});
