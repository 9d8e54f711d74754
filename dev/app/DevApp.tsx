import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { App } from "@/App";
import { getDirection } from "@/i18n/interfaceLanguages";
import type { Services } from "@/services/services";

import { DevMenuModal } from "./menu/DevMenuModal";

type Props = { services: Services };

export function DevApp({ services }: Props) {
  const [language, setLanguage] = useState("en");
  // react-native-web mirrors styles by the `dir` prop; phones ignore both props.
  const localeProps = { dir: getDirection(language), lang: language };

  return (
    <View style={styles.root} {...localeProps}>
      <App services={services} onLanguageChange={setLanguage} />
      <DevMenuModal />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
