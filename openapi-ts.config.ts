import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.yaml",
  output: "src/data/generated",
  logs: { file: false },
  // The API is read-only, so each component needs one type, not a read and a write variant.
  parser: { transforms: { readWrite: false } },
  plugins: ["@hey-api/typescript", "zod"],
});
