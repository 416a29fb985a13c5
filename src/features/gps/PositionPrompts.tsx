export function PositionPrompts() {
  return null;
}
