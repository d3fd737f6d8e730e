import { isTripActive } from '@flagfall/rules/stages.js';
import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.js';
import { ChatScreen } from '../screens/chat/ChatScreen.js';
import { BalanceScreen } from '../screens/earnings/BalanceScreen.js';
import { PayoutMethodScreen } from '../screens/earnings/PayoutMethodScreen.js';
import { PayoutsScreen } from '../screens/earnings/PayoutsScreen.js';
import { ReceiptScreen } from '../screens/history/ReceiptScreen.js';
import { TripDetailScreen } from '../screens/history/TripDetailScreen.js';
import { InboxScreen } from '../screens/inbox/InboxScreen.js';
import { LoadingScreen } from '../screens/LoadingScreen.js';
import { ConfirmContactScreen } from '../screens/onboarding/ConfirmContactScreen.js';
import { RegisterScreen } from '../screens/onboarding/RegisterScreen.js';
import { StatusScreen } from '../screens/onboarding/StatusScreen.js';
import { AlertSettingsScreen } from '../screens/profile/AlertSettingsScreen.js';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen.js';
import { DocumentsScreen } from '../screens/profile/DocumentsScreen.js';
import { NavigationSettingsScreen } from '../screens/profile/NavigationSettingsScreen.js';
import { PasswordScreen } from '../screens/profile/PasswordScreen.js';
import { PersonalDetailsScreen } from '../screens/profile/PersonalDetailsScreen.js';
import { ProfileScreen } from '../screens/profile/ProfileScreen.js';
import { ReadinessScreen } from '../screens/profile/ReadinessScreen.js';
import { VehicleScreen } from '../screens/profile/VehicleScreen.js';
import { ActiveTripScreen } from '../screens/ride/ActiveTripScreen.js';
import { TripSummaryScreen } from '../screens/ride/TripSummaryScreen.js';
import { MainDrawer } from './MainDrawer.js';

// Past alerts and what an alert can lead to, also during a trip.
const ALERT_SCREENS = {
  Inbox: InboxScreen,
  TripDetail: TripDetailScreen,
  Receipt: ReceiptScreen,
  Chat: ChatScreen,
  Balance: BalanceScreen,
  Payouts: PayoutsScreen,
  Documents: DocumentsScreen,
};

const WORK_SCREENS = {
  Main: MainDrawer,
  ...ALERT_SCREENS,
  PayoutMethod: PayoutMethodScreen,
  Profile: ProfileScreen,
  PersonalDetails: PersonalDetailsScreen,
  ConfirmContact: ConfirmContactScreen,
  Vehicle: VehicleScreen,
  AlertSettings: AlertSettingsScreen,
  NavigationSettings: NavigationSettingsScreen,
  Readiness: ReadinessScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};

/** The only routes that exist in each mode. A mode opens on its first one. */
export const SCREENS_BY_MODE = {
  signedOut: {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    CodeSignIn: CodeSignInScreen,
    Register: RegisterScreen,
  },
  loading: { Loading: LoadingScreen },
  restricted: { Status: StatusScreen, DeleteAccount: DeleteAccountScreen },
  rejected: {
    Status: StatusScreen,
    PersonalDetails: PersonalDetailsScreen,
    Vehicle: VehicleScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  inReview: { Status: StatusScreen, ...WORK_SCREENS },
  approved: WORK_SCREENS,
  onTrip: { ActiveTrip: ActiveTripScreen, ...ALERT_SCREENS },
  tripEnded: { TripSummary: TripSummaryScreen, ...ALERT_SCREENS },
};

export function getSignedInMode({ driver, trip }) {
  if (!driver) return 'loading';
  if (driver.status === 'pending_review') return 'inReview';
  if (driver.status === 'rejected') return 'rejected';
  if (driver.status !== 'approved') return 'restricted';
  if (!trip) return 'approved';
  return isTripActive(trip) ? 'onTrip' : 'tripEnded';
}
