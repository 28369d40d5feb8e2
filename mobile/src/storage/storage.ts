import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Part of every key. A release that changes a stored shape raises it and migrates the old keys. */
const FORMAT = 'v1';

/** Where a student's drafts lie in their storage. */
export const DRAFTS = 'draft/';

function storageUnder(prefix: string) {
  const write = (key: string, value: unknown) =>
    AsyncStorage.setItem(prefix + key, JSON.stringify(value));
  const keysUnder = async (folder: string) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + folder));
  return {
    /** Undefined when nothing is stored, or what is stored does not fit the schema. */
    async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
      try {
        return schema.parse(JSON.parse((await AsyncStorage.getItem(prefix + key)) ?? ''));
      } catch {
        return undefined;
      }
    },
    write,
    /** For what can be had again, so that a full phone does not break the app. */
    writeIfPossible: (key: string, value: unknown) => write(key, value).catch(() => {}),
    remove: (key: string) => AsyncStorage.removeItem(prefix + key),
    keysUnder,
    clear: async () => AsyncStorage.multiRemove(await keysUnder('')),
  };
}

/** What belongs to the phone: settings, the clock, who is signed in. */
export const deviceStorage = storageUnder(`${FORMAT}/device/`);

/** What belongs to one student: copies, drafts and the outbox. */
export const studentStorage = (studentId: string) =>
  storageUnder(`${FORMAT}/student/${studentId}/`);
