import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT } from "./environment";

/** Lists the files at or under each of `relativePaths`, which start at the repository root. */
export function listFiles(relativePaths: string[]): string[] {
  return relativePaths
    .map((relativePath) => path.join(REPOSITORY_ROOT, relativePath))
    .filter((absolutePath) => existsSync(absolutePath))
    .flatMap((absolutePath) =>
      statSync(absolutePath).isFile()
        ? [absolutePath]
        : readdirSync(absolutePath, { recursive: true, withFileTypes: true })
            .filter((entry) => entry.isFile())
            .map((entry) => path.join(entry.parentPath, entry.name)),
    );
}
