const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");
const path = require("node:path");

// A debug build needs these to reach Metro and to draw its overlay, so `blockedPermissions`,
// which applies to every build, cannot remove them. The release source set's manifest can.
const DEBUG_ONLY = ["android.permission.INTERNET", "android.permission.SYSTEM_ALERT_WINDOW"];

const manifest = {
  $: {
    "xmlns:android": "http://schemas.android.com/apk/res/android",
    "xmlns:tools": "http://schemas.android.com/tools",
  },
  "uses-permission": DEBUG_ONLY.map((name) => ({
    $: { "android:name": name, "tools:node": "remove" },
  })),
};

module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml"),
        { manifest },
      );
      return mod;
    },
  ]);
