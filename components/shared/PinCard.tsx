import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fault } from '@/domain/faults';
import type { PinPurpose } from '@/domain/lockout';
import { useForm } from '@/hooks/useForm';
import { usePinEntry } from '@/hooks/usePinEntry';
import { useToast } from '@/hooks/useToast';
import { DialogCard } from './DialogCard';
import { PinField } from './PinField';

interface Props {
  title: string;
  deviceId: string;
  text?: string;
  /** Why the PIN is asked for although one was saved. */
  why?: Fault;
  purpose?: PinPurpose;
  danger?: boolean;
  children?: ReactNode;
  onSubmit(pin: string): Promise<void>;
  /** Called on Cancel, and on a fault that another PIN would not mend. */
  onClose(): void;
}

export function PinCard(props: Props): ReactElement {
  const {
    title,
    deviceId,
    text,
    why,
    purpose = 'command',
    danger,
    children,
    onSubmit,
    onClose,
  } = props;
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({ pin: '' });
  const { binding, busy, submit } = usePinEntry(form.field('pin'), deviceId, purpose);

  const confirm = async (): Promise<void> => {
    const values = form.check();
    const fault = values && (await submit(() => onSubmit(values.pin)));
    if (!fault) return;
    onClose();
    toast.fault(fault);
  };

  return (
    <DialogCard
      icon={danger ? 'trash' : 'keypad'}
      title={title}
      text={text ?? t(why === 'savedPinRefused' ? 'faults.savedPinRefused' : 'form.enterPin')}
      actions={[
        {
          text: t('common.confirm'),
          look: danger ? 'dangerOnNavy' : 'gold',
          busy,
          disabled: binding.locked,
          onPress: confirm,
        },
      ]}
      onClose={onClose}
    >
      {children}
      <PinField {...binding} onNavy onSubmit={confirm} />
    </DialogCard>
  );
}
