import type { CaptureEdits, CaptureReview } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';

export interface CardSectionProps {
  capture: Capture;
  review: CaptureReview;
}

export interface AcceptingSectionProps extends CardSectionProps {
  onAccept: (edits?: CaptureEdits) => Promise<void>;
}
