import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Thumbnail } from "@/components/playlist/Thumbnail";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { Hit } from "@/data/generated";
import { getSpeakerAccent } from "@/domain/speakerAccent";
import { useAppNavigation } from "@/navigation/routes";

type Props = { hits: Hit[] };

function ClipRow({ hit }: { hit: Hit }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { term, clipId, clip } = hit;
  const accent = getSpeakerAccent(clip.accent);
  const details = [
    accent ? t(`common.accentNames.${accent}`) : t(`common.languages.${clip.lang}`),
    clip.isSynthetic ? t("common.synthetic") : clip.source.speaker,
  ];

  return (
    <ListRow
      isTargetLanguage
      title={clip.source.title}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={<Thumbnail url={clip.thumbnailUrl} />}
      trailing={<Icon name="play-circle" size={28} color="primary" />}
      // Without `isMetered`, Clip Player counts no search.
      onPress={() => navigation.navigate("ClipPlayer", { term, lang: clip.lang, accent, clipId })}
    />
  );
}

export function EntryClips({ hits }: Props) {
  const { t } = useTranslation();

  if (hits.length === 0) {
    return (
      <Card style={styles.empty}>
        <Icon isInline name="film-outline" color="textSecondary" />
        <Text color="textSecondary" style={styles.emptyText}>
          {t("guides.noClips")}
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {hits.map((hit) => (
        <ClipRow key={hit.clipId} hit={hit} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  empty: { flexDirection: "row", alignItems: "flex-start", gap: 10, padding: 16 },
  emptyText: { flex: 1 },
});
