import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { faultOf } from '@/domain/faults';
import type { Vehicle } from '@/domain/vehicle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useToast } from '@/hooks/useToast';
import { deleteVehicle } from '@/store/thunks/vehicles';
import { ActionButton } from '../shared/ActionButton';
import { DeleteDialog } from '../shared/DeleteDialog';

export function DeleteVehicle({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        look="danger"
        icon="trash"
        text={t('vehicleSettings.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteDialog
          title={t('vehicleSettings.deleteTitle', { name: vehicle.name })}
          text={t('vehicleSettings.deleteText')}
          onDelete={() =>
            dispatch(deleteVehicle(vehicle.id)).catch((error: unknown) =>
              toast.fault(faultOf(error)),
            )
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
