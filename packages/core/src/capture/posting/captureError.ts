export type CaptureErrorReason = 'missingWallet' | 'missingAmount' | 'overLimit';

/** A planner refused an action on a capture, and changed nothing. */
export class CaptureError extends Error {
  readonly reason: CaptureErrorReason;

  constructor(reason: CaptureErrorReason, captureId: string) {
    super(`captureId "${captureId}" was refused: ${reason}`);
    this.name = 'CaptureError';
    this.reason = reason;
  }
}
