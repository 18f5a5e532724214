import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  decodeStoredValue,
  encodeStoredValue,
  type StorageFormat,
} from './stored-value';

/** Copies `text` to the first free backup key, unless a backup holds it already. */
const writeBackup = async (
  key: string,
  text: string,
  index = 1,
): Promise<void> => {
  const backupKey = `${key}.backup.${index}`;
  const existingText = await AsyncStorage.getItem(backupKey);
  if (existingText === null) await AsyncStorage.setItem(backupKey, text);
  else if (existingText !== text) await writeBackup(key, text, index + 1);
};

/** Rejects if `key` cannot be read, or if a corrupt value cannot be backed up. */
export const readData = async <Data extends object>(
  key: string,
  format: StorageFormat<Data>,
) => {
  const text = await AsyncStorage.getItem(key);
  if (text === null)
    return { status: 'intact', data: format.initialData } as const;

  const decoded = decodeStoredValue(text, format);
  if (decoded.status === 'corrupt') await writeBackup(key, text);
  return decoded;
};

export const writeData = <Data>(
  key: string,
  data: Data,
  format: StorageFormat<Data>,
): Promise<void> => AsyncStorage.setItem(key, encodeStoredValue(data, format));
