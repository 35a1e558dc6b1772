/** The library hands over a characteristic's value as base64, or null. */
export function toPacket(value: string | null): DataView {
  const bytes = Uint8Array.from(atob(value ?? ""), (byte) =>
    byte.charCodeAt(0),
  );
  return new DataView(bytes.buffer);
}
