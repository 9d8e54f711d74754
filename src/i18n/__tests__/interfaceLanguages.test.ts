import { matchInterfaceLanguage } from "../interfaceLanguages";

it.each([
  [["de-CH"], "de"],
  [["pt-PT"], "pt-BR"],
  [["zh-Hans-CN"], "zh-Hans"],
  [["sv-SE", "fr-CA"], "fr"],
  [["sv-SE"], "en"],
])("matches the device languages %j to %s", (deviceLanguageTags, expected) => {
  expect(matchInterfaceLanguage(deviceLanguageTags)).toBe(expected);
});
