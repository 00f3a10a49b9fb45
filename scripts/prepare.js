// The package carries the built app, and `prepare` is the only script that npm runs before it packs
// a git URL. `npm ci` runs it too, but packs nothing.
import { execSync } from "node:child_process";

if (process.env.npm_command !== "ci") {
  // Standard output is left to npm, whose `pack` prints the tarball's name there.
  execSync("npm run -s build", { stdio: ["ignore", process.stderr, process.stderr] });
}
