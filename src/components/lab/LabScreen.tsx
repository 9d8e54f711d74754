export function LabScreen() {
  return null;
}
