import { getDirection } from "@/i18n/interfaceLanguages";

// react-native-web lets each text choose its own direction; on a phone it follows the layout.
const INHERITED_DIRECTION_RULE = ':where([dir="auto"]) { direction: inherit; }';

export function applyDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
  document.documentElement.dir = getDirection(language);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(INHERITED_DIRECTION_RULE);
  document.adoptedStyleSheets = [styleSheet];
}
