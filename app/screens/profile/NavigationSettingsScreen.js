import { t } from '@flagfall/rules/i18n/translate.js';
import { Column } from '../../components/Layout.js';
import { MapsAppOptions } from '../../components/MapsAppOptions.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { Toggle } from '../../components/Toggle.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';

const listMapThemeOptions = () => [
  { value: 'auto', label: t('profile.navigation.automatic') },
  { value: 'day', label: t('profile.navigation.day') },
  { value: 'night', label: t('profile.navigation.night') },
];

function Section({ title, caption, children }) {
  return (
    <Column gap={8}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {children}
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Column>
  );
}

export function NavigationSettingsScreen() {
  const { updateSettings } = useSession().guidance;
  const { isVoiceOn, mapTheme, mapsApp } = useSessionState((state) => state.navigationSettings);
  const toggleVoice = () => updateSettings({ isVoiceOn: !isVoiceOn });
  return (
    <Screen header={<ScreenHeader title={t('profile.navigation.title')} />}>
      <RowGroup>
        <GroupRow
          icon="volume-high-outline"
          title={t('profile.navigation.voice')}
          subtitle={t('profile.navigation.voiceHint')}
          accessory={
            <Toggle label={t('profile.navigation.voice')} isOn={isVoiceOn} onPress={toggleVoice} />
          }
        />
      </RowGroup>
      <Section title={t('profile.navigation.map')} caption={t('profile.navigation.mapHint')}>
        <SegmentedControl
          label={t('profile.navigation.map')}
          options={listMapThemeOptions()}
          value={mapTheme}
          onChange={(value) => updateSettings({ mapTheme: value })}
        />
      </Section>
      <Section
        title={t('profile.navigation.mapsApp')}
        caption={t('profile.navigation.mapsAppHint')}
      >
        <MapsAppOptions value={mapsApp} onChange={(value) => updateSettings({ mapsApp: value })} />
      </Section>
    </Screen>
  );
}
