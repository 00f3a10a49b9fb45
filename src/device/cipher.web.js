import { getRandomValues } from "expo-crypto";

export const loadCipher = async () => ({ subtle: window.crypto.subtle, getRandomValues });
