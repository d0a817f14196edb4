import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '../../i18n/text';
import { LinkButton } from '../Button';
import { CardList } from '../Card';
import { Hint } from '../Notice';
import { ChoiceRow } from '../Row';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

import { FieldFrame, type FieldProps, PickerButton } from './FieldFrame';
import { useFormControl } from './useFormControl';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export function SelectField({ field, path }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const control = useFormControl(path);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { options = [] } = field;
  const matchingOptions = options.filter(option =>
    matchesSearch(`${option.label} ${option.key}`, searchText),
  );

  function closeSheet(): void {
    setIsOpen(false);
    setSearchText('');
  }

  function selectOption(optionKey: string): void {
    field.onSelect?.(optionKey);
    control.onChange(optionKey);
    closeSheet();
  }

  return (
    <FieldFrame field={field} control={control}>
      <PickerButton
        field={field}
        control={control}
        text={options.find(option => option.key === control.value)?.label}
        placeholder={t('form.choose')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={closeSheet}>
          {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
            <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
          )}
          {matchingOptions.length === 0 ? (
            <Hint text={t('common.noResultsMessage')} />
          ) : (
            <CardList role="radiogroup" aria-label={field.label}>
              {matchingOptions.map(({ key, label }) => (
                <ChoiceRow
                  key={key}
                  label={label}
                  isSelected={key === control.value}
                  onPress={() => selectOption(key)}
                />
              ))}
            </CardList>
          )}
          {!field.required && control.value !== '' && (
            <LinkButton label={t('form.clear')} onPress={() => selectOption('')} />
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}
