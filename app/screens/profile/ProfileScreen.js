import { getCatalogue, t } from '@flagfall/rules/i18n/translate.js';
import { Badge } from '../../components/Badge.js';
import { DriverIdentity } from '../../components/DriverIdentity.js';
import { LanguageDialog } from '../../components/LanguageDialog.js';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { describeDocumentProblem } from '../../format/documents.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { SignOutDialog } from './SignOutDialog.js';

export function ProfileScreen({ navigation }) {
  const { refreshState } = useSession();
  const documentProblem = describeDocumentProblem(useSessionState((state) => state.documents));
  const signOutDialog = useDisclosure();
  const languageDialog = useDisclosure();
  const linkTo = (route) => () => navigation.navigate(route);
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />} onRefresh={refreshState}>
      <DriverIdentity avatarSize={76} />
      <RowGroup>
        <GroupRow
          icon="person-outline"
          title={t('profile.details.title')}
          onPress={linkTo('PersonalDetails')}
        />
        <GroupRow
          icon="car-outline"
          title={t('profile.vehicle.title')}
          onPress={linkTo('Vehicle')}
        />
        <GroupRow
          icon="document-text-outline"
          title={t('menu.documents')}
          accessory={documentProblem && <Badge {...documentProblem} />}
          onPress={linkTo('Documents')}
        />
        <GroupRow
          icon="card-outline"
          title={t('payouts.method.title')}
          onPress={linkTo('PayoutMethod')}
        />
      </RowGroup>
      <RowGroup>
        <GroupRow
          icon="notifications-outline"
          title={t('profile.alerts.title')}
          onPress={linkTo('AlertSettings')}
        />
        <GroupRow
          icon="navigate-outline"
          title={t('profile.navigation.title')}
          onPress={linkTo('NavigationSettings')}
        />
        <GroupRow
          icon="globe-outline"
          title={t('common.language')}
          accessory={<Text color="muted">{getCatalogue().name}</Text>}
          onPress={languageDialog.open}
        />
        <GroupRow icon="pulse-outline" title={t('menu.readiness')} onPress={linkTo('Readiness')} />
        <GroupRow
          icon="lock-closed-outline"
          title={t('common.password')}
          onPress={linkTo('Password')}
        />
      </RowGroup>
      <RowGroup>
        <GroupRow
          icon="log-out-outline"
          title={t('profile.signOut.title')}
          onPress={signOutDialog.open}
        />
        <GroupRow
          icon="trash-outline"
          color="bad"
          title={t('profile.deletion.title')}
          onPress={linkTo('DeleteAccount')}
        />
      </RowGroup>
      <PrivacyPolicyLink />
      <LanguageDialog isOpen={languageDialog.isOpen} onClose={languageDialog.close} />
      {signOutDialog.isOpen && <SignOutDialog onClose={signOutDialog.close} />}
    </Screen>
  );
}
