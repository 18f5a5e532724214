import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AMMERSEE } from '../../dev/sample-places';
import { pressButton, renderApp } from '../app';
import { takeConsoleMessages } from '../console-guard';

const CORRUPT_MESSAGE = /Some of your saved places could not be read/;

describe('storage problems', () => {
  it('tells the user about a corrupt value', async () => {
    await renderApp({ stores: { places: '{"vers' } });
    expect(screen.getByText(CORRUPT_MESSAGE)).toBeOnTheScreen();
  });

  it('does not repeat a dismissed report after a restart', async () => {
    const { restartApp } = await renderApp({ stores: { places: '{"vers' } });
    await pressButton('Dismiss');
    await restartApp();
    expect(screen.queryByText(CORRUPT_MESSAGE)).toBeNull();
  });

  it('applies the stored settings after retrying a failed read', async () => {
    // The settings are the first value that the app reads.
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));
    await renderApp({ places: [AMMERSEE], settings: { clock: '12' } });

    await pressButton('Try again');

    expect(screen.getByLabelText('Change time, 11:00 AM')).toBeOnTheScreen();
  });
});

describe('unknown link', () => {
  it.each(['/missing', '/locations/deleted', '/tools/missing'])(
    'leaves only Plan on the stack after "Go to Plan" on %s',
    async (path) => {
      await renderApp({ path, places: [AMMERSEE] });

      await pressButton('Go to Plan');

      expect(screen).toHavePathname('/');
      expect(router.canDismiss()).toBe(false);
    },
  );
});

describe('error boundary', () => {
  it('recovers from a render error with a retry', async () => {
    const clock = {
      getValue: jest.fn(() => Infinity),
      subscribe: () => () => {},
    };
    await renderApp({ places: [AMMERSEE], services: { clock } });
    takeConsoleMessages();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    clock.getValue.mockReturnValue(Date.UTC(2027, 4, 12));
    await pressButton('Try again');

    expect(screen.getByText('Ammersee')).toBeOnTheScreen();
  });
});
