export function ExportAllSection() {
  return null;
}
