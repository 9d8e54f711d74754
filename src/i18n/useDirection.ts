import { useTranslation } from "react-i18next";

import { type Direction, getDirection } from "./interfaceLanguages";

export function useDirection(): Direction {
  return getDirection(useTranslation().i18n.language);
}
