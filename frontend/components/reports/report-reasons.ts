import type { ReportReason, Target } from '@ferngate/domain/schemas/moderation';

interface ReasonLabel {
  text: string;
  hints: Record<Target['targetType'], string>;
}

export const REPORT_REASON_LABELS: Record<ReportReason, ReasonLabel> = {
  wrong: {
    text: 'Wrong',
    hints: { area: 'Closed, private or not as shown', comment: 'Untrue or misleading' },
  },
  duplicate: {
    text: 'Duplicate',
    hints: { area: 'The same place is already listed', comment: 'Posted more than once' },
  },
  offensive: {
    text: 'Offensive',
    hints: { area: 'An abusive name or description', comment: 'Abuse, hate or threats' },
  },
  other: {
    text: 'Other',
    hints: { area: 'Tell us in the note', comment: 'Spam, personal details or something else' },
  },
};
