import { File, FileMode } from 'expo-file-system';

import type { ReadBytes } from '@/helpers/timezone-lookup';

import { getTimezoneAsset } from './timezone-asset';

export const readTimezoneBytes: ReadBytes = async (startOffset, endOffset) => {
  // In a release build this resolves the bundled file without any network.
  const { localUri } = await getTimezoneAsset().downloadAsync();
  if (!localUri) throw new Error('The time zone asset has no localUri');

  // The default read-write mode fails inside the iOS app bundle.
  const handle = new File(localUri).open(FileMode.ReadOnly);
  try {
    handle.offset = startOffset;
    return handle.readBytes(endOffset - startOffset + 1).buffer;
  } finally {
    handle.close();
  }
};
