// Constants from PKWARE's APPNOTE.TXT. `length` is that of a record's fixed part.

export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
export const END = { signature: 0x06054b50, length: 22 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
export const ZIP64_END = { signature: 0x06064b50, length: 56 };

export const ZIP64_FIELD = 1;
export const IN_ZIP64_FIELD = 0xffffffff;

export const STORED = 0;
export const DEFLATED = 8;
