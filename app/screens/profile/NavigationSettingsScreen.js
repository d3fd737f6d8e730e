import { Column } from '../../components/Layout.js';
import { MapsAppOptions } from '../../components/MapsAppOptions.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { Toggle } from '../../components/Toggle.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';

const MAP_THEME_OPTIONS = [
  { value: 'auto', label: 'Automatic' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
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
    <Screen header={<ScreenHeader title="Navigation" />}>
      <RowGroup>
        <GroupRow
          icon="volume-high-outline"
          title="Voice"
          subtitle="Turns, offers, messages and cancellations"
          accessory={<Toggle label="Voice" isOn={isVoiceOn} onPress={toggleVoice} />}
        />
      </RowGroup>
      <Section title="Map" caption="Automatic shows the day map from sunrise to sunset.">
        <SegmentedControl
          label="Map"
          options={MAP_THEME_OPTIONS}
          value={mapTheme}
          onChange={(value) => updateSettings({ mapTheme: value })}
        />
      </Section>
      <Section
        title="Your maps app"
        caption="The amber arrow on a trip opens it. Flagfall is then quiet about turns until the next stop."
      >
        <MapsAppOptions value={mapsApp} onChange={(value) => updateSettings({ mapsApp: value })} />
      </Section>
    </Screen>
  );
}
