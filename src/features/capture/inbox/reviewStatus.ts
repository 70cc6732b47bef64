import type { CaptureReview } from '@safi/core/capture';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

const REVIEW_STATUSES = {
  overLimit: { icon: Lock, tint: 'amber', color: 'warning', labelKey: 'inbox.status.overLimit' },
  rateMissing: { icon: CircleAlert, tint: 'amber', color: 'warning', labelKey: 'inbox.status.rateMissing' },
  balanceConfirmed: { icon: ShieldCheck, tint: 'green', color: 'income', labelKey: 'inbox.status.balanceConfirmed' },
  confident: { icon: Check, tint: 'green', color: 'secondary', labelKey: 'inbox.status.looksRight' },
} as const;

export function getReviewStatus(review: CaptureReview): (typeof REVIEW_STATUSES)[keyof typeof REVIEW_STATUSES] {
  if (review.isOverLimit) return REVIEW_STATUSES.overLimit;
  if (review.isRateMissing) return REVIEW_STATUSES.rateMissing;
  return review.isBalanceConfirmed ? REVIEW_STATUSES.balanceConfirmed : REVIEW_STATUSES.confident;
}
