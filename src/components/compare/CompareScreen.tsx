import { useTranslation } from "react-i18next";

import { SpeedButton } from "@/components/playback/SpeedButton";
import { PrivacyNote } from "@/components/practice/PrivacyNote";
import { ProToolPitch } from "@/components/practice/ProToolPitch";
import { LeftToRight } from "@/components/ui/LeftToRight";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useQuota } from "@/hooks/useQuota";
import type { ScreenProps } from "@/navigation/routes";

import { CompareControls } from "./CompareControls";
import { MicrophoneDeniedState } from "./MicrophoneDeniedState";
import { RecordingCard } from "./RecordingCard";
import { SpeakerCard } from "./SpeakerCard";
import { useComparison } from "./useComparison";

export function CompareScreen({ route: { params: target } }: ScreenProps<"Compare">) {
  const { t } = useTranslation();
  const isLocked = useQuota().isToolLocked("practice");
  const comparison = useComparison(target);

  if (comparison.status === "denied") {
    return (
      <Screen>
        <ScreenHeader title={t("practice.compare.title")} dismissal="close" />
        <MicrophoneDeniedState onRetry={comparison.startRecording} />
      </Screen>
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title={t("practice.compare.title")} dismissal="close">
        <LeftToRight>
          <SpeedButton speed={comparison.speed} cycleSpeed={comparison.cycleSpeed} />
        </LeftToRight>
      </ScreenHeader>
      <ScrollBody>
        {isLocked && <ProToolPitch message={t("practice.compare.pitch")} />}
        <SpeakerCard target={target} comparison={comparison} />
        <RecordingCard comparison={comparison} />
        <PrivacyNote message={t("practice.compare.privacy")} />
      </ScrollBody>
      <CompareControls comparison={comparison} isLocked={isLocked} />
    </Screen>
  );
}
