export function GraphsScreen(): null {
  return null;
}
