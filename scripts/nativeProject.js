// Generates android/ or ios/ in the current folder, unless it is there. The app's libraries are
// devDependencies, so that the packed command installs without them; Expo would list some again.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

const [platform] = process.argv.slice(2);

if (!existsSync(platform)) {
  const manifest = readFileSync("package.json");
  const expo = fileURLToPath(new URL("expo.js", import.meta.url));
  try {
    execFileSync(process.execPath, [expo, "prebuild", "-p", platform, "--no-install"], {
      stdio: "inherit",
    });
  } finally {
    writeFileSync("package.json", manifest);
  }
}
