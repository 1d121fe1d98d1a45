/** Fills `bytes` from the start. Integers are unsigned and little-endian. */
export class ByteWriter {
  constructor(length) {
    this.bytes = new Uint8Array(length);
    this.offset = 0;
  }

  writeUint16(value) {
    this.bytes[this.offset] = value & 0xff;
    this.bytes[this.offset + 1] = value >>> 8;
    this.offset += 2;
  }

  writeUint32(value) {
    this.writeUint16(value & 0xffff);
    this.writeUint16(value >>> 16);
  }

  writeUint64(value) {
    this.writeUint32(value % 2 ** 32);
    this.writeUint32(Math.floor(value / 2 ** 32));
  }

  writeBytes(bytes) {
    this.bytes.set(bytes, this.offset);
    this.offset += bytes.length;
  }
}
