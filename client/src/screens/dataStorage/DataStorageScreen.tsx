export function DataStorageScreen(): null {
  return null;
}
