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
        subtitle="Correct your name or contacts"
        onPress={() => navigation.navigate('PersonalDetails')}
      />
      <GroupRow
        icon="car-outline"
        title={`${make} ${model} · ${plate}`}
        subtitle="Correct your vehicle’s details"
        onPress={() => navigation.navigate('Vehicle')}
      />
    </RowGroup>
  );
}
