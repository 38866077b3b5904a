import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type PickerOption, RowCard } from '../../components';
import { readDateText } from '../../domain/statements/dateText';
import type { StatementReading } from '../../domain/statements/import/readStatement';
import type { Ambiguity, DateOrder, StatementAnswers } from '../../domain/statements/types';
import { useFormatter } from '../../hooks/useFormatter';
import { HUES } from '../../theme';
import { useColumnOptions } from './useColumnOptions';

type Choice = Ambiguity['choices'][number];

interface QuestionCardProps {
  question: Ambiguity;
  reading: StatementReading;
  onAnswer(answers: StatementAnswers): unknown;
}

export function QuestionCard({ question, reading, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const columnOptions = useColumnOptions(reading.statement.layout);
  const { code, choices, lineNumber, value } = question;
  const answer = reading.choices.answers?.[code];

  function describeChoice(choice: Choice): Pick<PickerOption<Choice>, 'description' | 'label'> {
    if (typeof choice === 'number') return columnOptions[choice] ?? { label: String(choice + 1) };
    if (choice === '.') return { label: t('statements.questions.choices.point') };
    if (choice === ',') return { label: t('statements.questions.choices.comma') };
    const exampleDate = code === 'dateOrder' ? readDateText(value)[choice as DateOrder] : undefined;
    return {
      label: t(`statements.questions.choices.${choice}`),
      description: exampleDate && formatDate(exampleDate, 'medium'),
    };
  }

  return (
    <RowCard>
      <ListRow
        tile={answer === undefined ? { icon: 'help', color: HUES.orange } : { icon: 'checkmark', color: HUES.green }}
        title={t(`statements.questions.titles.${code}`)}
        subtitle={t('statements.questions.example', { lineNumber, value })}
      />
      {choices.map((choice) => {
        const { label, description } = describeChoice(choice);
        return (
          <ListRow
            key={choice}
            title={label}
            subtitle={description}
            selection={{ role: 'radio', isChecked: choice === answer }}
            onPress={() => onAnswer({ [code]: choice })}
          />
        );
      })}
    </RowCard>
  );
}
