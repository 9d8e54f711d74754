// Compiles the iOS and Android release bundles, and prints their sizes and largest packages.

import { statSync } from "node:fs";
import path from "node:path";

import {
  BUNDLES_DIRECTORY,
  exportReleaseBundles,
  PLATFORMS,
  readSourceMap,
  type SourceMap,
} from "./lib/releaseBundles";
import { runScript } from "./lib/runScript";

const LISTED_PACKAGE_COUNT = 10;
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

function formatKilobytes(byteCount: number): string {
  return Math.round(byteCount / 1000).toLocaleString("en");
}

function sumFileSizes(fileNames: string[]): number {
  return fileNames.reduce(
    (sum, name) => sum + statSync(path.join(BUNDLES_DIRECTORY, name)).size,
    0,
  );
}

function listLargestPackages({ sources, sourcesContent }: SourceMap): [string, number][] {
  const lengthsByPackage = new Map<string, number>();
  sources.forEach((source, index) => {
    const name = PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? "(the app)";
    const length = sourcesContent[index]?.length ?? 0;
    lengthsByPackage.set(name, (lengthsByPackage.get(name) ?? 0) + length);
  });
  return [...lengthsByPackage].sort((a, b) => b[1] - a[1]).slice(0, LISTED_PACKAGE_COUNT);
}

function printTable(columns: string[], rows: string[][]) {
  const lines = [columns, columns.map(() => "---"), ...rows];
  console.log(`${lines.map((cells) => `| ${cells.join(" | ")} |`).join("\n")}\n`);
}

runScript(async () => {
  const bundles = await exportReleaseBundles();
  printTable(
    ["Platform", "Format", "Code kB", "Fonts kB", "Other assets kB"],
    PLATFORMS.map((platform) => {
      const { bundle, assets } = bundles[platform];
      const fonts = assets.filter(({ ext }) => ext === "ttf").map((asset) => asset.path);
      const others = assets.map((asset) => asset.path).filter((name) => !fonts.includes(name));
      const sizes = [[bundle], fonts, others].map(sumFileSizes).map(formatKilobytes);
      return [platform, path.extname(bundle), ...sizes];
    }),
  );
  printTable(
    ["Package in the iOS bundle", "Source kB, before minification"],
    listLargestPackages(readSourceMap(bundles.ios)).map(([name, length]) => [
      name,
      formatKilobytes(length),
    ]),
  );
});
