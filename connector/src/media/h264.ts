export const NAL_TYPES = { slice: 1, idr: 5, sps: 7, pps: 8, stapA: 24, fuA: 28 } as const;

export function getNalType(nalUnit: Buffer): number {
  return (nalUnit[0] ?? 0) & 0x1f;
}

/** Lists the RTP payload itself, or the units that a STAP-A aggregates (RFC 6184, 5.7.1). */
export function listNalUnits(payload: Buffer): Buffer[] {
  if (getNalType(payload) !== NAL_TYPES.stapA) return [payload];
  const nalUnits: Buffer[] = [];
  for (let offset = 1; offset + 2 < payload.length;) {
    const endOffset = offset + 2 + payload.readUInt16BE(offset);
    nalUnits.push(payload.subarray(offset + 2, endOffset));
    offset = endOffset;
  }
  return nalUnits;
}
