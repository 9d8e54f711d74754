import type { ExecaError } from "execa";

/** A failure that the user can fix. It is printed as one line, without a stack trace. */
export class ScriptError extends Error {}

function isSubprocessError(error: unknown): error is ExecaError {
  return error instanceof Error && "exitCode" in error;
}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    if (error instanceof ScriptError) {
      console.error(error.message);
    } else if (!isSubprocessError(error)) {
      console.error(error);
    } else if (error.stderr !== undefined) {
      // A subprocess without captured output has printed its own error.
      console.error(error.message);
    }
    process.exit(1);
  });
}
