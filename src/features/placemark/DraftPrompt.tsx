export function DraftPrompt() {
  return null;
}
