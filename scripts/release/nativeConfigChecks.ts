import type { NativeConfig } from "./nativeConfig";

export const ALLOWED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.MODIFY_AUDIO_SETTINGS",
  "android.permission.VIBRATE",
];

export function checkNativeConfig({ infoPlist, androidPermissions, isAndroidBackupAllowed }: NativeConfig): string[] {
  const problems = androidPermissions
    .filter((permission) => !ALLOWED_PERMISSIONS.includes(permission))
    .map((permission) => `Android requests ${permission}. Add it to android.blockedPermissions in app.json.`);
  if (isAndroidBackupAllowed) problems.push("Android backup is on. Set android.allowBackup to false in app.json.");
  for (const key of Object.keys(infoPlist)) {
    if (key.endsWith("UsageDescription") || key === "UIBackgroundModes") {
      problems.push(`Info.plist contains ${key}. Turn it off in the options of the config plugin that adds it.`);
    }
  }
  return problems;
}
