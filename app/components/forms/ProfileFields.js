import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../Layout.js';
import { TextField } from './TextField.js';

export function ContactFields({ form, isSmsEnabled, nextName }) {
  return (
    <>
      <TextField
        form={form}
        name="fullName"
        nextName="phone"
        label={t('forms.fullName')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="phone"
        nextName="email"
        label={t('forms.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        form={form}
        name="email"
        nextName={nextName}
        label={isSmsEnabled ? t('forms.optionalEmail') : t('forms.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
    </>
  );
}

function FieldPair({ children: [first, second] }) {
  return (
    <Row style={styles.pair}>
      <Column isFlexible>{first}</Column>
      <Column isFlexible>{second}</Column>
    </Row>
  );
}

export function VehicleFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="make"
        nextName="model"
        label={t('forms.make')}
        icon="car-outline"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="model"
        nextName="year"
        label={t('forms.model')}
        icon="car-sport-outline"
        autoCapitalize="words"
      />
      <FieldPair>
        <TextField
          form={form}
          name="year"
          nextName="seats"
          label={t('forms.year')}
          icon="calendar-outline"
          inputMode="numeric"
          completeLength={4}
        />
        <TextField
          form={form}
          name="seats"
          nextName="colour"
          label={t('forms.seats')}
          icon="people-outline"
          inputMode="numeric"
          completeLength={1}
        />
      </FieldPair>
      <TextField
        form={form}
        name="colour"
        nextName="plate"
        label={t('forms.colour')}
        icon="color-palette-outline"
      />
      <TextField
        form={form}
        name="plate"
        label={t('forms.plate')}
        icon="barcode-outline"
        autoCapitalize="characters"
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
