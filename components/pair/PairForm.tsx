import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fault } from '@/domain/faults';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { Form } from '@/hooks/useForm';
import { usePinEntry } from '@/hooks/usePinEntry';
import { cancelPairing, pairVehicle, type Paired } from '@/store/thunks/pairing';
import type { ScanHit } from '@/unit/UnitLink';
import { ActionButton } from '../shared/ActionButton';
import { Banner } from '../shared/Banner';
import { Page } from '../shared/Page';
import { PinField } from '../shared/PinField';
import { Scroller } from '../shared/Scroller';
import { TitleBar } from '../shared/TitleBar';
import { VehicleFields } from '../vehicles/VehicleFields';
import { UnitRow } from './UnitRow';

interface Props {
  unit: ScanHit;
  form: Form<'pin' | 'name' | 'plate'>;
  onPaired(paired: Paired): void;
}

export function PairForm({ unit, form, onPaired }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceId } = unit;
  const { binding, busy, submit } = usePinEntry(form.field('pin'), deviceId, 'pairing');
  const [fault, setFault] = useState<Fault | null>(null);
  useEffect(() => () => dispatch(cancelPairing()), [dispatch]);

  const pair = async (): Promise<void> => {
    const values = form.check();
    setFault(null);
    if (!values) return;
    setFault(
      await submit(async () => onPaired(await dispatch(pairVehicle({ ...values, deviceId })))),
    );
  };

  const footer = (
    <>
      {fault && <Banner tone="red" icon="alert-circle" text={t(`faults.${fault}`)} />}
      <ActionButton
        icon="bluetooth"
        text={t('pair.submit')}
        busy={busy}
        disabled={binding.locked}
        onPress={pair}
      />
    </>
  );
  return (
    <Page header={<TitleBar title={t('pair.title')} />} footer={footer}>
      <Scroller className="column gap-5 py-4">
        <UnitRow unit={unit} />
        <PinField {...binding} note={binding.note ?? t('pair.pinHelp')} onSubmit={pair} />
        <VehicleFields field={form.field} onSubmit={pair} />
      </Scroller>
    </Page>
  );
}
