import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { useAppNavigation } from "@/navigation/routes";
import { useTheme } from "@/theme/ThemeContext";

function IconTile({ name }: { name: IconName }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={name} color="onPrimaryContainer" />
    </View>
  );
}

export function ToolLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      <ListRow
        title={t("search.dictionary")}
        subtitle={t("search.dictionaryHint")}
        leading={<IconTile name="text" />}
        onPress={() => navigation.navigate("Dictionary")}
      />
      <ListRow
        title={t("practice.rehearse.title")}
        subtitle={t("practice.rehearse.hint")}
        leading={<IconTile name="document-text" />}
        onPress={() => navigation.navigate("Rehearse")}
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
