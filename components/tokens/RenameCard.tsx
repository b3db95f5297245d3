import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Token } from '@/domain/tokens';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { tokenChanged } from '@/store/slices/tokenBooks';
import { DialogCard } from '../shared/DialogCard';
import { TextField } from '../shared/TextField';

interface Props {
  vehicleId: string;
  token: Token;
  title: string;
  justAdded: boolean;
  onClose(): void;
}

export function RenameCard({ vehicleId, token, title, justAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ label: token.label });
  const save = (): void => {
    const change = form.check();
    if (!change) return;
    dispatch(tokenChanged({ vehicleId, tokenSerial: token.tokenSerial, change }));
    onClose();
  };
  return (
    <DialogCard
      icon={justAdded ? 'checkmark' : 'pencil'}
      title={title}
      text={t(justAdded ? 'tokens.nameOffer' : 'tokens.renameText')}
      actions={[{ text: t('common.save'), onPress: save }]}
      closeText={justAdded ? t('tokens.notNow') : undefined}
      onClose={onClose}
    >
      <TextField
        {...form.field('label')}
        onNavy
        autoFocus
        icon="pricetag"
        label={t('form.label')}
        placeholder={t('tokens.unnamed', { slot: token.slot })}
        onSubmitEditing={save}
      />
    </DialogCard>
  );
}
