// Compiles the iOS and Android release bundles, and checks that no file of dev/ is in them.

import { exportReleaseBundles, PLATFORMS, readSourceMap } from "./lib/releaseBundles";
import { runScript, ScriptError } from "./lib/runScript";

const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|e2e|jest|src\/testing)\/|^\/src\/.*__tests__/;

runScript(async () => {
  const bundles = await exportReleaseBundles();
  for (const platform of PLATFORMS) {
    const { sources } = readSourceMap(bundles[platform]);
    // If the path format changed, the pattern below would match nothing and prove nothing.
    if (!sources.includes("/src/App.tsx")) {
      throw new ScriptError(`The ${platform} source map does not list /src/App.tsx.`);
    }
    const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
    if (nonReleaseSources.length > 0) {
      throw new ScriptError(`The ${platform} bundle contains ${nonReleaseSources.join(", ")}.`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
});
