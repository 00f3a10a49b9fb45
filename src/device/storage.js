import { openDatabaseAsync } from "expo-sqlite";

export const openConnection = (name) => openDatabaseAsync(name);

export const mayClearRecords = async () => false;
