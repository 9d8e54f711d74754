/** The form in which two terms are the same: case is ignored, diacritics are not. */
export function createTermKey(term: string): string {
  return term.normalize("NFC").trim().toLowerCase().replaceAll("’", "'");
}
