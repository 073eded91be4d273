import { TEXT_LIMITS } from '@ferngate/domain/limits';
import {
  REPORT_REASONS,
  reportCreateSchema,
  type Target,
} from '@ferngate/domain/schemas/moderation';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { CountedTextField } from '@/components/comments/counted-text-field';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { RadioRow } from '@/components/ui/radio-row';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useSendReport } from '@/hooks/use-reports';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { runAsMember } from '@/services/require-member';
import { REPORT_REASON_LABELS } from './report-reasons';

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: Target | null;
  onClose: () => void;
}

const reportFormSchema = reportCreateSchema.pick({ reason: true, note: true });

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const sendReport = useSendReport();
  const targetType = target?.targetType ?? 'area';

  const form = useSchemaForm({
    schema: reportFormSchema,
    defaultValues: { note: '' },
    async onSubmit(values) {
      if (!target) return;
      await runAsMember(async () => {
        await sendReport({ ...target, ...values });
        closeSheet();
        showToast({ message: 'Thank you. A moderator will take a look' });
      });
    },
  });

  function closeSheet(): void {
    onClose();
    form.reset();
  }

  async function requestClose(): Promise<void> {
    if (await form.confirmClose(Boolean(form.getValues('note')?.trim()))) closeSheet();
  }

  return (
    <Sheet
      visible={target !== null}
      title={`Report this ${targetType}`}
      onClose={() => void requestClose()}
      footer={<SubmitButton form={form} label="Send report" />}>
      <Text variant="muted">Moderators see your reason and note, but not who sent them.</Text>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <View className="gap-1.5">
            <Card role="radiogroup" aria-label="Reason" className="py-1">
              {REPORT_REASONS.map((reason) => (
                <RadioRow
                  key={reason}
                  title={REPORT_REASON_LABELS[reason].text}
                  subtitle={REPORT_REASON_LABELS[reason].hints[targetType]}
                  selected={field.value === reason}
                  onSelect={() => field.onChange(reason)}
                />
              ))}
            </Card>
            <ErrorText message={fieldState.error?.message} />
          </View>
        )}
      />
      <CountedTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        limit={TEXT_LIMITS.reportNote.max}
      />
    </Sheet>
  );
}
