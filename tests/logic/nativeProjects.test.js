import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { PALETTES } from "../../src/styles/palettes.js";
import { FONTS } from "../../src/styles/typography.js";

const copy = mkdtempSync(path.join(tmpdir(), "breaker-mapper-prebuild-"));
const read = (file) => readFileSync(path.join(copy, file), "utf8");

beforeAll(() => {
  for (const source of ["app.json", "package.json", "plugins", "src/assets"]) {
    cpSync(source, path.join(copy, source), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(copy, "node_modules"), "junction");
  for (const platform of ["android", "ios"]) {
    const script = path.resolve("scripts/nativeProject.js");
    execFileSync(process.execPath, [script, platform], { cwd: copy, stdio: "pipe" });
  }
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

describe("the manifest", () => {
  const manifest = JSON.parse(readFileSync("package.json"));

  function autolinked(command, platform) {
    const args = ["expo-modules-autolinking", command, "-p", platform, "--json"];
    return JSON.parse(execFileSync("npx", args));
  }

  test("gives the command only its server, also once the projects are generated", () => {
    expect(Object.keys(manifest.dependencies)).toEqual(["sirv"]);
    expect(JSON.parse(read("package.json"))).toEqual(manifest);
  });

  test.each([
    ["android", "android"],
    ["ios", "apple"],
  ])("links on %s every library that has native code", (platform, expoPlatform) => {
    const linked = [
      ...autolinked("resolve", expoPlatform).modules.map(({ packageName }) => packageName),
      ...Object.keys(autolinked("react-native-config", platform).dependencies),
    ];
    const native = Object.keys(manifest.devDependencies).filter((name) =>
      ["", platform]
        .map((folder) => path.join("node_modules", name, folder))
        .filter(existsSync)
        .flatMap((folder) => readdirSync(folder))
        .some((file) => file.endsWith(platform === "ios" ? ".podspec" : "build.gradle")),
    );
    expect(native).toContain("expo-sqlite");
    expect(native.filter((name) => name !== "react-native" && !linked.includes(name))).toEqual([]);
  });

  test("starts Metro without the development client that it lacks", () => {
    expect(manifest.devDependencies).not.toHaveProperty("expo-dev-client");
    expect(manifest.scripts.dev).not.toContain("--dev-client");
  });
});

describe("Android", () => {
  test("the picker finds the app’s font where it looks for one", () => {
    const file = `android/app/src/main/assets/fonts/${FONTS.regular}.ttf`;
    expect(existsSync(path.join(copy, file))).toBe(true);
  });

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
      /didFinishLaunching[^]*documentsDirectory\.appendingPathComponent\("SQLite"[^]*isExcludedFromBackup = true\s+try databaseFolder\.setResourceValues[^]*reactNativeFactory = factory/,
    );
  });

  test("it adopts scenes, without which iOS 27 stops it at launch", () => {
    expect(project("/Info.plist")).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    expect(project("/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
    expect(project("/AppDelegate.swift")).not.toContain("UIWindow(frame:");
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
