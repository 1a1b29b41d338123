import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/form/PickerField';
import { getMemberName, listCurrentMembers } from '../../domain/members.js';
import { OptionSheet } from './OptionSheet';

/** Binds the form value `driverMembershipId`. */
export function DriverField({ memberships }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'driverMembershipId' });
  const [isPicking, setIsPicking] = useState(false);
  const driver = memberships.find(member => member.id === field.value);
  const label = t('workspace.vehicle.driver');

  const buildOption = member => ({
    key: member?.id ?? 'none',
    role: 'radio',
    title: member ? getMemberName(member) : t('workspace.vehicle.noDriver'),
    subtitle: member?.jobTitle,
    isChecked: member === driver,
    onPress: () => {
      setIsPicking(false);
      field.onChange(member?.id ?? null);
    },
  });

  return (
    <>
      <PickerField
        isOptional
        icon={User}
        label={label}
        valueText={driver && getMemberName(driver)}
        placeholder={t('workspace.vehicle.noDriver')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={label}
          options={[buildOption(), ...listCurrentMembers(memberships).map(buildOption)]}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
