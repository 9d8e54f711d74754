import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TabScreen } from "@/components/home/TabScreen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSetting } from "@/hooks/useSettings";
import { SCREEN_GUTTER } from "@/theme/metrics";

import { BookmarkList } from "./BookmarkList";
import { PlaylistList } from "./PlaylistList";

const SECTIONS = ["bookmarks", "playlists"] as const;

export function SavedScreen() {
  const { t } = useTranslation();
  const lang = useSetting("targetLang");
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("bookmarks");

  return (
    <TabScreen title={t("common.tabs.saved")}>
      <SegmentedControl
        label={t("common.tabs.saved")}
        options={SECTIONS.map((value) => ({ value, label: t(`saved.${value}`) }))}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      {section === "bookmarks" ? <BookmarkList key={lang} lang={lang} /> : <PlaylistList />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SCREEN_GUTTER, marginBottom: 8 },
});
