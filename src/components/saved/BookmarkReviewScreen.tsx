export function BookmarkReviewScreen() {
  return null;
}
