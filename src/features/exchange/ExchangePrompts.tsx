export function ExchangePrompts() {
  return null;
}
