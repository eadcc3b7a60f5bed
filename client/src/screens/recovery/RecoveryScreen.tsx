export function RecoveryScreen(_props: { error: unknown }): null {
  return null;
}
