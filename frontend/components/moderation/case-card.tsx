import { formatAge } from '@ferngate/domain/format';
import type { ModerationCase } from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HiddenBadge } from '@/components/comments/status-badges';
import { REPORT_REASON_LABELS } from '@/components/reports/report-reasons';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { getCurrentText, listSupersededTexts } from '@/lib/moderation';
import { CaseAuthor } from './case-author';
import { CaseHeader } from './case-header';

interface CaseCardProps {
  moderationCase: ModerationCase;
  /** The action buttons. */
  children: ReactNode;
}

function Quotation({ label, text }: { label?: string; text: string }): ReactNode {
  return (
    <View className="gap-0.5 rounded-xl bg-muted p-3">
      {label ? (
        <Text variant="caption" className="font-strong">
          {label}
        </Text>
      ) : null}
      <Text className="text-sm">{text}</Text>
    </View>
  );
}

function CaseTexts({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const supersededTexts = listSupersededTexts(moderationCase);
  if (supersededTexts.length === 0) {
    // An area's name is already in the card's header.
    const text =
      moderationCase.targetType === 'area'
        ? moderationCase.target.description
        : moderationCase.target.text;
    return text === '' ? null : <Quotation text={text} />;
  }
  return (
    <>
      {supersededTexts.map((text) => (
        <Quotation key={text} label="As reported" text={text} />
      ))}
      <Quotation label="As it is now" text={getCurrentText(moderationCase)} />
    </>
  );
}

export function CaseCard({ moderationCase, children }: CaseCardProps): ReactNode {
  const { reports, target } = moderationCase;
  const reasons = [...new Set(reports.map((report) => report.reason))];
  return (
    <Card role="article" className="gap-2 pt-1.5">
      <CaseHeader moderationCase={moderationCase} />
      <CaseTexts moderationCase={moderationCase} />
      <View className="flex-row flex-wrap gap-1.5">
        {reasons.map((reason) => {
          const count = reports.filter((report) => report.reason === reason).length;
          const { text } = REPORT_REASON_LABELS[reason];
          return (
            <Badge
              key={reason}
              icon="flag-outline"
              colour="foreground"
              label={count > 1 ? `${text} × ${count}` : text}
            />
          );
        })}
        {target.status === 'hidden' && <HiddenBadge />}
      </View>
      {reports
        .filter((report) => report.note !== '')
        .map((report) => (
          <View key={report.id} className="border-l-2 border-border pl-2">
            <Text className="text-sm">{report.note}</Text>
            <Text variant="caption">
              {REPORT_REASON_LABELS[report.reason].text} · {formatAge(report.createdAt)}
            </Text>
          </View>
        ))}
      {moderationCase.author && <CaseAuthor author={moderationCase.author} />}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </Card>
  );
}
