export function BackupPrompts() {
  return null;
}
