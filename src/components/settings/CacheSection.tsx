export function CacheSection() {
  return null;
}
