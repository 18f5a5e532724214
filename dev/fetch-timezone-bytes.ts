import type { ReadBytes } from '@/helpers/timezone-lookup';
import { getTimezoneAsset } from '@/services/device/timezone-asset';

let boundaryFile: ArrayBuffer | undefined;

/** Downloads the whole file once, because Metro ignores range requests. */
export const fetchTimezoneBytes: ReadBytes = async (startOffset, endOffset) => {
  boundaryFile ??= await (await fetch(getTimezoneAsset().uri)).arrayBuffer();
  return boundaryFile.slice(startOffset, endOffset + 1);
};
