import {
  getReportableText,
  type LogEntry,
  type ModerationAction,
  type ModerationCase,
} from '@ferngate/domain/schemas/moderation';

/** Whether the moderator who took `action` can undo it by reopening the case. */
export function isUndoable(action: ModerationAction): boolean {
  return action === 'hide' || action === 'dismiss';
}

/** The target's text in the form that a report keeps. */
export function getCurrentText({ targetType, target }: ModerationCase): string {
  return targetType === 'area' ? getReportableText(target) : target.text;
}

/** The distinct texts that were reported and have since been edited, oldest first. */
export function listSupersededTexts(moderationCase: ModerationCase): string[] {
  const reportedTexts = new Set(moderationCase.reports.map((report) => report.reportedText));
  reportedTexts.delete(getCurrentText(moderationCase));
  return [...reportedTexts];
}

/** The id of the latest entry for each target. `entries` is ordered newest first. */
export function findLatestEntryIds(entries: LogEntry[]): Set<string> {
  const entryIdsByTarget = new Map<string | null, string>();
  for (const { id, targetId } of entries) {
    if (!entryIdsByTarget.has(targetId)) entryIdsByTarget.set(targetId, id);
  }
  return new Set(entryIdsByTarget.values());
}
