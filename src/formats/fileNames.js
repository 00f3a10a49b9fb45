import { cleanLine } from "../rules/text/text.js";

const MAX_STEM = 40;

const twoDigits = (...numbers) => numbers.map((number) => String(number).padStart(2, "0"));

/** "Maple Street legend 2027-01-06 140502.pdf". The time keeps it from meeting an older file. */
export function fileName(subject, what, extension, time) {
  const at = new Date(time);
  const day = twoDigits(at.getFullYear(), at.getMonth() + 1, at.getDate()).join("-");
  const clock = twoDigits(at.getHours(), at.getMinutes(), at.getSeconds()).join("");
  const stem = subject.replace(/[\\/:*?"<>|#%.]/g, " ").slice(0, MAX_STEM);
  return cleanLine(`${stem} ${what} ${day} ${clock}.${extension}`);
}
