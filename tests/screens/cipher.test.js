import { webcrypto } from "node:crypto";
import { readFileSync } from "node:fs";

import { loadCipher } from "../../src/device/cipher";
import { readEnvelope, sealBackup, unsealBackup } from "../../src/formats/backupEnvelope.js";
import { BACKUP_V1, FORMAT_1 } from "../support/files.js";
import { created } from "./support/nativeCrypto.js";
import "./support/phoneFiles.js";

const envelopeAt = (path) => readEnvelope(new Uint8Array(readFileSync(path)));

test.each([BACKUP_V1, FORMAT_1.backup])("quick-crypto reads %s as WebCrypto does", async (path) => {
  const contents = await unsealBackup(await loadCipher(), "test1234", envelopeAt(path));
  expect(contents.tables.observations.length).toBeGreaterThan(0);
  expect(contents).toEqual(await unsealBackup(webcrypto, "test1234", envelopeAt(path)));
  expect([...created]).toEqual(expect.arrayContaining(["Pbkdf2", "CipherFactory"]));
});

test("WebCrypto reads what quick-crypto wrote", async () => {
  const contents = { note: "Café 家 😀" };
  const bytes = await sealBackup(await loadCipher(), "caf\u00E9 1234", contents);
  expect(await unsealBackup(webcrypto, "cafe\u0301 1234", readEnvelope(bytes))).toEqual(contents);
});

test("quick-crypto refuses a wrong password, an altered file and a cut one", async () => {
  const cipher = await loadCipher();
  const whole = envelopeAt(BACKUP_V1);
  const altered = whole.ciphertext.map((byte, at) => (at === 40 ? byte ^ 1 : byte));
  for (const [password, ciphertext] of [
    ["wrong123", whole.ciphertext],
    ["test1234", altered],
    ["test1234", whole.ciphertext.slice(0, 8)],
  ]) {
    await expect(unsealBackup(cipher, password, { ...whole, ciphertext })).rejects.toThrow(
      "Wrong password or damaged file",
    );
  }
});
