export function LockSetting() {
  return null;
}
