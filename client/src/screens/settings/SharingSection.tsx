export function SharingSection(): null {
  return null;
}
