import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup, type ChipOption } from '../../../components/ChipGroup';
import { Text } from '../../../components/Text';
import { parseDateCell } from '../../../domain/import/cells/dateCell';
import { parseNumberCell } from '../../../domain/import/cells/numberCell';
import type { Answers, Question, QuestionField } from '../../../domain/import/questions';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useImportFlow';
import { SampleRow } from './SampleRow';

type Answer = Answers[QuestionField];

interface QuestionCardProps {
  question: Question;
  answer: Answer;
  onChange: (answer: Answer) => void;
}

/** An option about a date or a number shows what the sample would mean. */
function useOptions({ field, options, sample }: Question): ChipOption<Answer>[] {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  switch (field) {
    case 'dateOrder':
      return options.map((value) => {
        const date = formatDate(parseDateCell(sample.value, value) ?? '');
        return { value, label: t(`importing.questions.${value}`, { date }) };
      });
    case 'decimalMark':
      return options.map((value) => {
        const number = Math.round(Number(parseNumberCell(sample.value, value)));
        return { value, label: t('importing.questions.decimalOption', { number }) };
      });
    case 'distanceUnit':
      return options.map((value) => ({ value, label: t(`units.distanceName.${value}`) }));
    case 'volumeUnit':
      return options.map((value) => ({ value, label: t(`units.volumeName.${value}`) }));
    case 'priceMeaning':
      return options.map((value) => ({ value, label: t(`importing.questions.${value}`) }));
  }
}

function QuestionCard({ question, answer, onChange }: QuestionCardProps) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormat();
  const options = useOptions(question);
  const title = t(`importing.questions.${question.field}`, {
    value: isolateLeftToRight(question.sample.value),
  });
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{title}</Text>
      <SampleRow sample={question.sample} />
      <ChipGroup label={title} options={options} value={answer} onChange={onChange} />
    </Card>
  );
}

export function QuestionsStep({ step, flow }: StepProps<'questions'>) {
  const { t } = useTranslation();
  return (
    <StepScreen
      flow={flow}
      title={t('importing.questions.title')}
      message={t('importing.questions.message')}
      footer={<Button label={t('importing.continue')} onPress={() => flow.confirmAnswers(step)} />}
    >
      {step.questions.map((question) => (
        <QuestionCard
          key={question.field}
          question={question}
          answer={step.answers[question.field]}
          onChange={(answer) =>
            flow.replaceStep({ ...step, answers: { ...step.answers, [question.field]: answer } })
          }
        />
      ))}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
