import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAppNavigation } from "@/navigation/routes";
import { useTheme } from "@/theme/ThemeContext";

export function DictionaryLink() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      <ListRow
        title={t("search.dictionary")}
        subtitle={t("search.dictionaryHint")}
        leading={
          <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
            <Icon name="text" color="onPrimaryContainer" />
          </View>
        }
        onPress={() => navigation.navigate("Dictionary")}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 4,
    borderRadius: 12,
  },
});
