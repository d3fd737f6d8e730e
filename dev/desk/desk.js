import { FleetTab } from './fleetTab.js';
import { renderDesk } from './layout.js';
import { MessagesTab } from './messagesTab.js';
import { MoneyTab } from './moneyTab.js';
import { ReviewTab } from './reviewTab.js';
import { RideTab } from './rideTab.js';

renderDesk({
  title: 'Dispatch desk',
  description: 'A development stand-in for the cab network, its passengers and the phone.',
  tabs: {
    Ride: RideTab,
    Fleet: FleetTab,
    Review: ReviewTab,
    'Mail and SMS': MessagesTab,
    Money: MoneyTab,
  },
});
