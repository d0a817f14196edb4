import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldDef, FormValues } from '../api/types';
import { CardList } from '../components/Card';
import { ValueRow } from '../components/Row';
import { localize } from '../i18n';

import { formatAnswer } from './answers';

export function AnswerList({ fields, values }: { fields: FieldDef[]; values: FormValues }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardList>
      {fields.map(field => (
        <ValueRow
          key={field.key}
          label={localize(field, 'label')}
          value={formatAnswer(field, values) || t('applications.notAnswered')}
        />
      ))}
    </CardList>
  );
}
