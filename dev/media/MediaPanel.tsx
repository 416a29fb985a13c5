export function MediaPanel() {
  return null;
}
