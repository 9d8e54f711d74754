import { createTestDatabase } from "@/testing/sqlJsConnection";

import { DEFAULT_SETTINGS, readSettings, writeSettings } from "../settingsRepository";

it("returns the saved settings over the defaults", async () => {
  const database = await createTestDatabase();

  await writeSettings(database, { theme: "dark", uiLang: "ar" });

  expect(await readSettings(database)).toEqual({
    ...DEFAULT_SETTINGS,
    theme: "dark",
    uiLang: "ar",
  });
});

it("replaces only the value that is not valid", async () => {
  const database = await createTestDatabase();

  await writeSettings(database, { theme: "sepia" as never, targetLang: "de" });

  expect(await readSettings(database)).toMatchObject({ theme: "system", targetLang: "de" });
});
