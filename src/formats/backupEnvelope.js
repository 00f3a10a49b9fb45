import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString, utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";

import { InputError } from "../rules/records/inputError.js";
import { LIMITS } from "../rules/records/limits.js";
import { fileError, refuseOversize } from "./fileError.js";

// `cipher` is WebCrypto's `{ subtle, getRandomValues }`. docs/backups.md describes the format.

export const BACKUP_FILE = { name: "backup", megabytes: LIMITS.backupMegabytes };

const VERSION = 1;
const ITERATIONS = 200000;
const SALT_BYTES = 16;
const IV_BYTES = 12;

const UNREADABLE = "Wrong password or damaged file";

export const newerBackupError = () =>
  fileError("This backup is from a newer version of the app. Update the app, then try again.");

async function keyFrom(subtle, password, salt) {
  const secret = utf8fromStringLoose(password.normalize("NFC"));
  return subtle.deriveKey(
    { name: "PBKDF2", hash: "SHA-256", salt, iterations: ITERATIONS },
    await subtle.importKey("raw", secret, "PBKDF2", false, ["deriveKey"]),
    { name: "AES-GCM", length: 256 },
    false,
    ["encrypt", "decrypt"],
  );
}

/** The bytes of a backup file that holds `contents` as JSON. */
export async function sealBackup(cipher, password, contents) {
  const salt = cipher.getRandomValues(new Uint8Array(SALT_BYTES));
  const iv = cipher.getRandomValues(new Uint8Array(IV_BYTES));
  const key = await keyFrom(cipher.subtle, password, salt);
  const plaintext = utf8fromString(JSON.stringify(contents));
  const sealed = await cipher.subtle.encrypt({ name: "AES-GCM", iv }, key, plaintext);
  const bytes = utf8fromString(
    JSON.stringify({
      version: VERSION,
      salt: toBase64(salt),
      iv: toBase64(iv),
      ciphertext: toBase64(new Uint8Array(sealed)),
    }),
  );
  // A backup that could never be restored must not pass for one.
  refuseOversize(bytes.length, BACKUP_FILE);
  return bytes;
}

function partsOf(bytes) {
  try {
    // trim() also drops the byte order mark that an editor may have added.
    const { version, salt, iv, ciphertext } = JSON.parse(utf8toString(bytes).trim());
    if (version !== VERSION) return { version };
    return {
      version,
      salt: fromBase64(salt),
      iv: fromBase64(iv),
      ciphertext: fromBase64(ciphertext),
    };
  } catch {
    return {};
  }
}

/** The parts of a backup file, checked as far as is possible without its password. */
export function readEnvelope(bytes) {
  refuseOversize(bytes.length, BACKUP_FILE);
  const envelope = partsOf(bytes);
  const { version, salt, iv } = envelope;
  if (Number.isInteger(version) && version > VERSION) throw newerBackupError();
  if (salt?.length !== SALT_BYTES || iv?.length !== IV_BYTES) {
    throw fileError(`${UNREADABLE}. This file is cut short, altered or not a backup.`);
  }
  return envelope;
}

/** The contents that were sealed in an envelope. */
export async function unsealBackup({ subtle }, password, { salt, iv, ciphertext }) {
  const refusal = new InputError({ password: UNREADABLE });
  // Some implementations cannot derive a key from nothing.
  if (!password) throw refusal;
  const key = await keyFrom(subtle, password, salt);
  try {
    const plaintext = await subtle.decrypt({ name: "AES-GCM", iv }, key, ciphertext);
    return JSON.parse(utf8toString(new Uint8Array(plaintext)));
  } catch {
    // Phones report a failed tag as a native error, so its name says nothing.
    throw refusal;
  }
}
