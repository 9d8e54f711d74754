import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { OfflineState } from "@/components/ui/OfflineState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StateView } from "@/components/ui/StateView";
import {
  isUnpronounceableError,
  usePronunciation,
  useSwitchablePronunciation,
} from "@/data/pronunciationQueries";
import type { Accent } from "@/domain/languages";
import { getTranscriptionAccent } from "@/domain/wordAudio";
import type { ScreenProps } from "@/navigation/routes";
import { MAX_FIXED_FONT_SCALE } from "@/theme/typography";

import { LabContent } from "./LabContent";
import { LabSkeleton } from "./LabSkeleton";

const TRANSCRIPTION_ACCENTS = ["US", "UK"] as const;

export function LabScreen({ navigation, route: { params } }: ScreenProps<"Lab">) {
  const { t } = useTranslation();
  const [chosenAccent, setChosenAccent] = useState<Accent>();
  // Without a requested accent, a British or Australian best speaker selects the UK form.
  const speakerAccent = usePronunciation(params).data?.bestHit?.clip.accent;
  const defaultAccent =
    speakerAccent === "UK" || speakerAccent === "AU" ? speakerAccent : undefined;
  const accent = chosenAccent ?? params.accent ?? defaultAccent;
  const query = useSwitchablePronunciation({ ...params, accent });

  function renderBody() {
    if (query.data) {
      return (
        <LabContent
          key={query.data.accent}
          pronunciation={query.data}
          hasContext={Boolean(params.context)}
          isAustralian={accent === "AU"}
          onOpenWord={(word) => navigation.push("Lab", { word, lang: params.lang, accent })}
        />
      );
    }
    if (query.isPending) return <LabSkeleton />;
    if (!isUnpronounceableError(query.error)) {
      return (
        <ScrollBody>
          <OfflineState onRetry={() => void query.refetch()} />
        </ScrollBody>
      );
    }
    return (
      <ScrollBody>
        <StateView
          icon="help"
          title={t("lab.unpronounceableTitle")}
          message={t("lab.unpronounceableMessage")}
        >
          <Button label={t("common.back")} onPress={() => navigation.goBack()} />
        </StateView>
      </ScrollBody>
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={t("lab.title")}>
        {params.lang === "en" && (
          <SegmentedControl
            label={t("lab.accent")}
            options={TRANSCRIPTION_ACCENTS.map((value) => ({
              value,
              label: t(`common.accents.${value}`),
              accessibilityLabel: t(`common.accentNames.${value}`),
            }))}
            value={getTranscriptionAccent(accent ?? "US")}
            maxFontScale={MAX_FIXED_FONT_SCALE}
            onChange={setChosenAccent}
          />
        )}
      </ScreenHeader>
      {renderBody()}
    </Screen>
  );
}
