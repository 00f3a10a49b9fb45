import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { PALETTES } from "../../src/styles/palettes.js";

const copy = mkdtempSync(path.join(tmpdir(), "breaker-mapper-prebuild-"));
const read = (file) => readFileSync(path.join(copy, file), "utf8");

beforeAll(() => {
  for (const source of ["app.json", "package.json", "plugins", "src/assets"]) {
    cpSync(source, path.join(copy, source), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(copy, "node_modules"), "junction");
  execFileSync(process.execPath, ["scripts/expo.js", "prebuild", copy, "--no-install"], {
    stdio: "pipe",
  });
});

afterAll(() => rmSync(copy, { recursive: true }));

const readManifest = async (file) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;

const appManifest = (sourceSet) =>
  path.join(copy, "android/app/src", sourceSet, "AndroidManifest.xml");

const libraryManifests = () =>
  Object.keys(JSON.parse(readFileSync("package-lock.json")).packages)
    .map((folder) => path.join(folder, "android/src/main/AndroidManifest.xml"))
    .filter((file) => file.startsWith("node_modules") && existsSync(file));

/** Merges as Gradle does: libraries, then main, then the build type, each overruling the last. */
async function permissionsOf(buildType) {
  const permissions = new Set();
  for (const file of [...libraryManifests(), appManifest("main"), appManifest(buildType)]) {
    for (const { $: entry } of (await readManifest(file))["uses-permission"] ?? []) {
      const name = entry["android:name"].replace("android.permission.", "");
      if (entry["tools:node"] === "remove") permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

describe("Android", () => {
  test("a release asks for nothing but vibration, whatever its libraries ask for", async () => {
    expect(libraryManifests()).toContainEqual(expect.stringContaining("expo-file-system"));
    expect(await permissionsOf("release")).toEqual(["VIBRATE"]);
  });

  test.each(["debug", "debugOptimized"])("a %s build can reach Metro", async (buildType) => {
    expect(await permissionsOf(buildType)).toEqual(["INTERNET", "SYSTEM_ALERT_WINDOW", "VIBRATE"]);
    const [application] = (await readManifest(appManifest(buildType))).application;
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  });

  test("the app is left out of backups, fetches no updates and rotates", async () => {
    const [application] = (await readManifest(appManifest("main"))).application;
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
    });
    expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
  });

  test("the name, identifier, icon and splash are the app's own", () => {
    const resource = (file) => read(`android/app/src/main/res/${file}`);
    const { brandFill } = PALETTES.light;
    expect(read("android/app/build.gradle")).toContain("applicationId 'org.breakermapper.app'");
    expect(resource("values/strings.xml")).toContain('"app_name">Breaker Mapper<');
    expect(resource("values/colors.xml")).toContain(`"iconBackground">${brandFill}<`);
    expect(resource("values/colors.xml")).toContain(`"splashscreen_background">${brandFill}<`);
    expect(resource("mipmap-anydpi-v26/ic_launcher.xml")).toMatch(/<foreground[^]*<monochrome/);
  });
});

describe("iOS", () => {
  const project = (file) => read(`ios/BreakerMapper${file}`);

  test("the folder that expo-sqlite uses is excluded from backups before the app starts", () => {
    expect(read("node_modules/expo-sqlite/ios/SQLiteModule.swift")).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
    expect(project("/AppDelegate.swift")).toMatch(
      /didFinishLaunching[^]*documentsDirectory\.appendingPathComponent\("SQLite"[^]*isExcludedFromBackup = true\s+try databaseFolder\.setResourceValues[^]*startReactNative/,
    );
  });

  test("there is no iCloud, no permission prompt, no shared Documents folder and no updates", () => {
    expect(project("/BreakerMapper.entitlements")).not.toContain("<key>");
    expect(project("/Info.plist")).not.toMatch(/UsageDescription|UIFileSharingEnabled/);
    expect(project("/Supporting/Expo.plist")).toMatch(/EXUpdatesEnabled<\/key>\s*<false/);
  });

  test("it runs on iPhone and iPad in any orientation, under its own name and identifier", () => {
    const settings = project(".xcodeproj/project.pbxproj");
    expect(settings).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(settings).toContain('PRODUCT_BUNDLE_IDENTIFIER = "org.breakermapper.app"');
    expect(project("/Info.plist")).toMatch(/DisplayName<\/key>\s*<string>Breaker Mapper</);
    expect(project("/Info.plist").match(/OrientationLandscapeLeft/g)).toHaveLength(2);
    expect(project("/SplashScreen.storyboard")).toContain('image="SplashScreenLogo"');
  });
});
