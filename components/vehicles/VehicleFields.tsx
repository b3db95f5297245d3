import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Form } from '@/hooks/useForm';
import { TextField } from '../shared/TextField';

interface Props {
  field: Form<'name' | 'plate'>['field'];
  onSubmit(): void;
}

export function VehicleFields({ field, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...field('name')}
        icon="car-sport"
        label={t('form.name')}
        placeholder={t('form.nameHint')}
        onSubmitEditing={onSubmit}
      />
      <TextField
        {...field('plate')}
        icon="card"
        label={t('form.plate')}
        autoCapitalize="characters"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
