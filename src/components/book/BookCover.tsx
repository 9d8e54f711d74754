import { Image } from "expo-image";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Audiobook } from "@/data/generated";
import { SERIF_FONT_FAMILY } from "@/theme/typography";

type Props = { book: Audiobook; width: DimensionValue };

const COVER_ASPECT_RATIO = 8 / 11;
const MIN_TITLED_WIDTH = 80;

/** The image stays in the disk cache for offline use. The title is its placeholder. */
export function BookCover({ book, width }: Props) {
  const isThumbnail = typeof width === "number" && width < MIN_TITLED_WIDTH;

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { width, backgroundColor: book.color, borderRadius: isThumbnail ? 5 : 10 },
      ]}
    >
      {isThumbnail ? (
        <Icon name="book" size={18} color="onMediaOverlay" />
      ) : (
        <Text
          isCentered
          isTargetLanguage
          allowFontScaling={false}
          numberOfLines={5}
          color="onMediaOverlay"
          style={styles.title}
        >
          {book.title}
        </Text>
      )}
      <Image
        source={book.coverUrl}
        cachePolicy="memory-disk"
        alt=""
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  title: { fontFamily: SERIF_FONT_FAMILY, paddingHorizontal: 8 },
});
