import type { NativeConfig } from "../nativeConfig";
import { ALLOWED_PERMISSIONS, checkNativeConfig } from "../nativeConfigChecks";

const VALID_CONFIG: NativeConfig = {
  infoPlist: { CFBundleDisplayName: "Halbacht" },
  androidPermissions: ALLOWED_PERMISSIONS,
  isAndroidBackupAllowed: false,
};

test("accepts the three allowed permissions", () => {
  expect(checkNativeConfig(VALID_CONFIG)).toEqual([]);
});

test.each<[string, Partial<NativeConfig>]>([
  ["RECORD_AUDIO", { androidPermissions: ["android.permission.RECORD_AUDIO"] }],
  ["allowBackup", { isAndroidBackupAllowed: true }],
  ["NSMicrophoneUsageDescription", { infoPlist: { NSMicrophoneUsageDescription: "Records" } }],
  ["UIBackgroundModes", { infoPlist: { UIBackgroundModes: ["audio"] } }],
])("reports %s", (expectedText, change) => {
  expect(checkNativeConfig({ ...VALID_CONFIG, ...change })).toEqual([expect.stringContaining(expectedText)]);
});
