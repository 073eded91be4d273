import type { Area } from '@ferngate/domain/schemas/area';
import type { CommentWithArea } from '@ferngate/domain/schemas/comment';
import {
  getReportableText,
  type ModerationCase,
  type Report,
  type Target,
} from '@ferngate/domain/schemas/moderation';
import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2026-05-02T10:00:00.000Z';

export const CASE_AUTHOR = { id: randomUUID(), displayName: 'Bob', suspended: false };

/** The only page of a list. */
export function createPage<Item>(items: Item[]) {
  return { items, nextPage: null, total: items.length };
}

export function createComment(overrides: Partial<CommentWithArea> = {}): CommentWithArea {
  return {
    id: randomUUID(),
    areaId: randomUUID(),
    areaName: 'Castle Beechwood',
    userId: CASE_AUTHOR.id,
    authorName: CASE_AUTHOR.displayName,
    text: 'Muddy after rain.',
    status: 'visible',
    createdAt: TIMESTAMP,
    editedAt: null,
    ...overrides,
  };
}

function createReport(target: Target, reportedText: string): Report {
  return {
    ...target,
    id: randomUUID(),
    reason: 'wrong',
    note: '',
    reportedText,
    state: 'open',
    createdAt: TIMESTAMP,
  };
}

export function createCommentCase(
  comment: CommentWithArea,
  reportedText = comment.text
): ModerationCase {
  const target = { targetType: 'comment', targetId: comment.id } as const;
  return {
    ...target,
    target: comment,
    author: CASE_AUTHOR,
    reports: [createReport(target, reportedText)],
  };
}

export function createAreaCase(area: Area): ModerationCase {
  const target = { targetType: 'area', targetId: area.id } as const;
  return {
    ...target,
    target: area,
    author: null,
    reports: [createReport(target, getReportableText(area))],
  };
}
