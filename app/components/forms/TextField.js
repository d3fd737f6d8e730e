import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton.js';
import { FieldFrame } from './FieldFrame.js';
import { TextInput } from './TextInput.js';

/**
 * The input for the field `name` of `form`. The return key focuses `nextName`, or else submits.
 * It validates on blur, and on each edit once it shows an error or has `completeLength` characters.
 */
export function TextField({
  form,
  name,
  nextName,
  label,
  icon,
  hint,
  accessory,
  completeLength,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text) {
    onChange(text);
    if (fieldState.invalid || text.length >= completeLength) form.trigger(name);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: 'done', onSubmitEditing: () => form.submit() };
  return (
    <FieldFrame
      label={label}
      icon={icon}
      hint={hint}
      errorMessage={fieldState.error?.message}
      isFocused={isFocused}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        autoCorrect={Boolean(inputProps.multiline)}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={inputProps.multiline && styles.multiline}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
      />
      {accessory}
    </FieldFrame>
  );
}

export function PasswordField({
  name = 'password',
  label = t('common.password'),
  isNew,
  ...props
}) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name={name}
      label={label}
      icon="lock-closed-outline"
      hint={isNew ? t('forms.password.hint') : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('forms.password.hide') : t('forms.password.show')}
          color="muted"
          background="transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 110, paddingVertical: 12, textAlignVertical: 'top' },
});
