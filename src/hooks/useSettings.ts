import { useStore } from "zustand";

import { resolveAccent, type Accent, type TargetLanguage } from "@/domain/languages";
import { useAppStores } from "@/storage/appStores";
import { type Settings, writeSettings } from "@/storage/settingsRepository";

import { useReportSaveFailure } from "./useToast";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useAppStores().settings, (settings) => settings[name]);
}

/** The default accent for `lang`; `undefined` means any accent. */
export function useDefaultAccent(lang: TargetLanguage): Accent | undefined {
  return resolveAccent(lang, useSetting("accent"));
}

/** Applies the changes at once and then saves them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { database, settings } = useAppStores();
  const reportSaveFailure = useReportSaveFailure();

  return (changes) => {
    settings.setState(changes);
    writeSettings(database, changes).catch(reportSaveFailure);
  };
}
