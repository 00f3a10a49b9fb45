import { createCipheriv, createDecipheriv, pbkdf2Sync } from "node:crypto";

// The C++ objects that quick-crypto asks Nitro for, on Node's OpenSSL. As in its src/specs, all
// bytes cross as ArrayBuffers. Whatever else it calls is missing here, and so fails the test.

function fromJs(buffer) {
  if (!(buffer instanceof ArrayBuffer)) throw new Error("Nitro takes only an ArrayBuffer here.");
  return Buffer.from(buffer);
}

const toJs = (bytes) => new Uint8Array(bytes).buffer;

function createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
  const create = isCipher ? createCipheriv : createDecipheriv;
  const cipher = create(cipherType, fromJs(cipherKey), fromJs(iv), { authTagLength: authTagLen });
  return {
    update: (data) => toJs(cipher.update(fromJs(data))),
    // A failed tag throws a plain Error, not WebCrypto's OperationError.
    final: () => toJs(cipher.final()),
    getAuthTag: () => toJs(cipher.getAuthTag()),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(fromJs(tag))),
  };
}

const HYBRID_OBJECTS = {
  CipherFactory: () => ({ createCipher }),
  Pbkdf2: () => ({
    pbkdf2: async (password, salt, iterations, length, digest) =>
      toJs(pbkdf2Sync(fromJs(password), fromJs(salt), iterations, length, digest)),
  }),
  KeyObjectHandle() {
    let key;
    return {
      init: (_type, data) => Boolean((key = Buffer.from(fromJs(data)))),
      exportKey: () => toJs(key),
      getSymmetricKeySize: () => key.length,
    };
  },
};

/** The names of the objects that were asked for. */
export const created = new Set();

export const NitroModules = {
  createHybridObject(name) {
    created.add(name);
    return HYBRID_OBJECTS[name]?.() ?? {};
  },
};
