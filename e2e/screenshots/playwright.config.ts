import { defineConfig } from "@playwright/test";

import { baseConfig } from "../support/baseConfig";
import type { AppOptions } from "../support/fixtures";

export default defineConfig<AppOptions>(baseConfig, {
  testMatch: "*.scenes.ts",
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "arabic", use: { interfaceLanguage: "ar", locale: "ar" } },
    {
      name: "german-320",
      use: { interfaceLanguage: "de", locale: "de-DE", viewport: { width: 320, height: 640 } },
    },
    { name: "large-text", use: { fontScale: 2, isMobile: true } },
  ],
});
