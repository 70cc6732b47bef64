/** A commit was not written, because this phone did not become the active one of its free account. */
export class InactiveDeviceError extends Error {
  readonly reason: 'declined' | 'unreachable';

  constructor(reason: InactiveDeviceError['reason'], options?: ErrorOptions) {
    super(`the device takeover failed with reason "${reason}"`, options);
    this.name = 'InactiveDeviceError';
    this.reason = reason;
  }
}
