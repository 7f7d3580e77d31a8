export type HttpFaultKind =
  /** Closes the socket in the middle of the body. */
  | 'drop'
  /** Ends the body early as a well-formed response, as Android reports a dropped one. */
  | 'truncate'
  /** Stops sending and keeps the socket open. */
  | 'stall'
  /** Inverts one byte. */
  | 'corrupt'
  /** Answers a Range request with 200 and the whole clip. */
  | 'ignoreRange'
  /** Shifts `Content-Range` by one byte. */
  | 'wrongContentRange'
  | 'notFound'
  | 'serverError';

export interface HttpFault {
  kind: HttpFaultKind;
  /** A prefix of the request path. The default matches every clip. */
  path?: string;
  /**
   * An offset in the whole resource; only a response that holds it matches. Without it, the
   * fault occurs in the middle of the body.
   */
  atByte?: number;
  /** The number of matching requests that pass before the fault occurs. */
  skipCount?: number;
  /** The number of occurrences: 1 by default, `Infinity` for a permanent fault. */
  count?: number;
}

export type ArmedFault = HttpFault & Required<Omit<HttpFault, 'atByte'>>;

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export function armFault(fault: HttpFault): ArmedFault {
  return { path: '/v1/clips/', skipCount: 0, count: 1, ...fault };
}

/** Counts the request against the matching faults, and returns the one that occurs. */
export function consumeFault(
  faults: ArmedFault[],
  path: string,
  { start, end }: ByteRange,
): ArmedFault | undefined {
  const matchingFaults = faults.filter(
    ({ path: prefix, atByte, count }) =>
      count > 0 &&
      path.startsWith(prefix) &&
      (atByte === undefined || (atByte >= start && atByte < end)),
  );
  const dueFault = matchingFaults.find((fault) => fault.skipCount === 0);
  for (const fault of matchingFaults) {
    fault.skipCount = Math.max(0, fault.skipCount - 1);
  }
  if (dueFault) {
    dueFault.count -= 1;
  }
  return dueFault;
}
