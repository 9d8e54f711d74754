import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { App } from "@/App";
import { getDirection } from "@/i18n/interfaceLanguages";
import type { Services } from "@/services/services";

import { applyDocumentLanguage } from "./browser/applyDocumentLanguage";
import { DevMenuModal } from "./menu/DevMenuModal";

type Props = { services: Services };

export function DevApp({ services }: Props) {
  const [language, setLanguage] = useState("en");
  // react-native-web mirrors styles by the `dir` prop; phones ignore it.
  const directionProps = { dir: getDirection(language) };

  useEffect(() => {
    if (Platform.OS === "web") {
      applyDocumentLanguage(language);
    }
  }, [language]);

  return (
    <View style={styles.root} {...directionProps}>
      <App services={services} onLanguageChange={setLanguage} />
      <DevMenuModal />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
