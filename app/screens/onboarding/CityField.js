import { t } from '@flagfall/rules/i18n/translate.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog.js';
import { FieldFrame } from '../../components/forms/FieldFrame.js';
import { Icon } from '../../components/Icon.js';
import { RadioRow, RowGroup } from '../../components/RowGroup.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';

export function CityField({ form, cities }) {
  const { field, fieldState } = useController({ control: form.control, name: 'city' });
  const dialog = useDisclosure();
  const cityName = cities.find(({ id }) => id === field.value)?.name;

  function selectCity(cityId) {
    field.onChange(cityId);
    dialog.close();
  }

  return (
    <FieldFrame
      label={t('onboarding.city.label')}
      icon="business-outline"
      errorMessage={fieldState.error?.message}
    >
      <Touchable
        aria-label={
          cityName
            ? t('onboarding.city.chosen', { city: cityName })
            : t('onboarding.city.notChosen')
        }
        onPress={dialog.open}
        style={styles.value}
      >
        <Text color={cityName ? 'text' : 'placeholder'} style={styles.text}>
          {cityName ?? t('onboarding.city.question')}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      <Dialog isOpen={dialog.isOpen} onClose={dialog.close} title={t('onboarding.city.question')}>
        <RowGroup role="radiogroup" aria-label={t('onboarding.city.list')}>
          {cities.map(({ id, name }) => (
            <RadioRow
              key={id}
              title={name}
              isSelected={id === field.value}
              onPress={() => selectCity(id)}
            />
          ))}
        </RowGroup>
      </Dialog>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 50, flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  text: { flex: 1, fontSize: 17 },
});
