import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useDriver, useSessionState } from '../../context/SessionContext.js';

export function ApplicationDetails() {
  const navigation = useNavigation();
  const { fullName } = useDriver();
  const { make, model, plate } = useSessionState((state) => state.vehicle);
  return (
    <RowGroup>
      <GroupRow
        icon="person-outline"
        title={fullName}
        subtitle={t('onboarding.application.correctDetails')}
        onPress={() => navigation.navigate('PersonalDetails')}
      />
      <GroupRow
        icon="car-outline"
        title={`${make} ${model} · ${plate}`}
        subtitle={t('onboarding.application.correctVehicle')}
        onPress={() => navigation.navigate('Vehicle')}
      />
    </RowGroup>
  );
}
