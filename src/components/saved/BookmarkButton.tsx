import { useTranslation } from "react-i18next";

import type { ControlVariant } from "@/components/ui/controlColors";
import { IconButton } from "@/components/ui/IconButton";
import type { TargetLanguage } from "@/domain/languages";
import { useBookmarkToggle } from "@/hooks/useBookmarks";

type Props = { word: string; lang: TargetLanguage; ipa?: string | null; variant?: ControlVariant };

export function BookmarkButton({ word, lang, ipa = null, variant }: Props) {
  const { t } = useTranslation();
  const { isBookmarked, toggleBookmark } = useBookmarkToggle(word, lang, ipa);

  return (
    <IconButton
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      label={t("saved.bookmark")}
      variant={variant}
      color={isBookmarked ? "primary" : undefined}
      isChecked={isBookmarked}
      onPress={toggleBookmark}
    />
  );
}
