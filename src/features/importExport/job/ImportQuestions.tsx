import type { ImportJob, ImportOptionsRequest } from '../../../api';
import { Card, Column, SegmentedControl, Text } from '../../../components';
import { t } from '../../../i18n';

const ANSWER_VALUES = {
  units: ['kg', 'lb'],
  distanceUnit: ['km', 'mi'],
  dateOrder: ['dmy', 'mdy'],
} as const;

interface ImportQuestionsProps {
  questions: ImportJob['questions'];
  answers: ImportOptionsRequest;
  onChange: (answers: ImportOptionsRequest) => void;
}

export function ImportQuestions({ questions, answers, onChange }: ImportQuestionsProps) {
  if (questions.length === 0) return null;
  return (
    <Card gap="md">
      {questions.map((question) => (
        <Column key={question} gap="sm">
          <Text variant="bodyStrong">{t(`importExport.questions.${question}`)}</Text>
          <SegmentedControl<string>
            accessibilityLabel={t(`importExport.questions.${question}`)}
            options={ANSWER_VALUES[question].map((value) => ({
              value,
              label: t(`importExport.questions.${value}`),
            }))}
            value={answers[question] ?? ''}
            onChange={(value) => onChange({ ...answers, [question]: value })}
          />
        </Column>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('importExport.questions.hint')}
      </Text>
    </Card>
  );
}
