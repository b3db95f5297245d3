import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PairForm } from '@/components/pair/PairForm';
import { UnitSearch } from '@/components/pair/UnitSearch';
import { Page } from '@/components/shared/Page';
import { Scroller } from '@/components/shared/Scroller';
import { TitleBar } from '@/components/shared/TitleBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useToast } from '@/hooks/useToast';
import type { Paired } from '@/store/thunks/pairing';
import type { ScanHit } from '@/unit/UnitLink';
import type { ScreenProps } from '../routes';

export function PairScreen({ navigation }: ScreenProps<'Pair'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const radioFault = useAppSelector((state) => state.device.radioFault);
  const [unit, setUnit] = useState<ScanHit | null>(null);
  const [searches, setSearches] = useState(0);
  // Kept here, so that going back to choose another unit loses nothing typed.
  const form = useForm({ pin: '', name: '', plate: '' });

  usePreventRemove(unit !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setUnit(null);
    else navigation.dispatch(action);
  });

  const openDashboard = ({ vehicle, alreadySaved }: Paired): void => {
    if (alreadySaved) toast.done(t('pair.alreadySaved', { name: vehicle.name }));
    if (navigation.isFocused()) navigation.replace('Dashboard', { vehicleId: vehicle.id });
  };

  if (unit) return <PairForm unit={unit} form={form} onPaired={openDashboard} />;
  return (
    <Page header={<TitleBar title={t('pair.title')} />}>
      <Scroller>
        <UnitSearch
          key={`${searches} ${radioFault}`}
          onChoose={setUnit}
          onRetry={() => setSearches(searches + 1)}
        />
      </Scroller>
    </Page>
  );
}
