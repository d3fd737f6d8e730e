import { FaultsTab } from './faultsTab.js';
import { renderDesk } from './layout.js';
import { MessagesTab } from './messagesTab.js';
import { RideTab } from './rideTab.js';

renderDesk({
  title: 'API fake',
  description: 'Canned drivers, trips and offers in memory. A restart resets them.',
  tabs: { Ride: RideTab, 'Delays and errors': FaultsTab, 'Mail and SMS': MessagesTab },
});
