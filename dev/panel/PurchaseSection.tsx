import { Button } from '@/components/Button';
import { settingsStore } from '@/stores/settings.store';

import { scenario } from '../scenario';
import { ScenarioChoice } from './ScenarioChoice';

/** The device forgets the purchase, and the store account keeps it. */
const simulateReinstall = () => {
  scenario.setState({ isAccountSynced: false });
  void settingsStore.mutateData(() => ({ adsRemoved: false }));
};

export const PurchaseSection = () => (
  <>
    <ScenarioChoice
      title="Next ad (reconnect to reload)"
      field="adResponse"
      options={{
        Loaded: 'loaded',
        Delayed: 'delayed',
        Refused: 'refused',
        Failed: 'failed',
      }}
    />
    <ScenarioChoice
      title="App store"
      field="storeStatus"
      options={{
        Available: 'available',
        Delayed: 'delayed',
        Unavailable: 'unavailable',
      }}
    />
    <ScenarioChoice
      title="Next purchase"
      field="purchaseResult"
      options={{
        Success: 'success',
        Pending: 'pending',
        Cancelled: 'cancelled',
        Refused: 'error',
      }}
    />
    <ScenarioChoice
      title="Purchase in the store account"
      field="accountEntitlement"
      options={{ None: 'none', Pending: 'pending', Owned: 'owned' }}
    />
    <Button
      variant="secondary"
      label="Forget the purchase (reinstall)"
      onPress={simulateReinstall}
    />
  </>
);
