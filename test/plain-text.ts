/** Lets expected text be written with ordinary spaces. */
export const replaceNoBreakSpaces = (text) => text?.replaceAll('\u00a0', ' ');
