/**
 * Stops a phone build that could never download a pack.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => {
  const hostUrl = process.env.EXPO_PUBLIC_PACK_HOST_URL ?? "";
  if (!/^https?:\/\/[^/]+\/?$/.test(hostUrl)) {
    throw new Error(
      `EXPO_PUBLIC_PACK_HOST_URL must be the origin of the pack host, such as https://packs.example.org; got "${hostUrl}".`,
    );
  }
  return config;
};
