import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { openPlanAt } from '@/actions/navigation';
import * as hourAngle from '@/astronomy/hour-angle';

import { AMMERSEE } from '../../dev/sample-places';
import {
  advanceTime,
  fillField,
  layOutElement,
  pressButton,
  renderApp,
} from '../app';

/** The default is 08:17 on Monday 21 June at the place. */
const renderPlan = async ({
  frozenTime = '2027-06-21T06:17Z',
  ...options
} = {}) => {
  const app = await renderApp({
    places: [AMMERSEE],
    scenario: { frozenTime },
    ...options,
  });
  // 15 points per hour.
  await layOutElement(screen.getByRole('adjustable'), {
    width: 360,
    height: 76,
  });
  return app;
};

const dragScrubber = async (translationX, velocityX) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('scrub'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX, velocityX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTime();
};

const stepScrubber = (actionName) =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

const expectTime = (time) =>
  expect(screen.getByLabelText(`Change time, ${time}`)).toBeOnTheScreen();

const expectDate = (date) =>
  expect(screen.getByLabelText(`Change date, ${date}`)).toBeOnTheScreen();

describe('time scrubber', () => {
  it('moves one minute for a short slow drag', async () => {
    await renderPlan();
    await dragScrubber(-4, -20);
    expectTime('08:18');
  });

  it('moves hours for a fast drag', async () => {
    await renderPlan();
    await dragScrubber(-45, -900);
    expectTime('11:17');
  });

  it('runs on across midnight', async () => {
    await renderPlan();
    await dragScrubber(135, 900);
    expectDate('Sun 20 Jun');
  });

  it('reports the position at which a drag pauses', async () => {
    await renderPlan();
    // `fireGestureHandler` always ends the gesture.
    const { handlers } = getByGestureTestId('scrub');

    await act(async () => {
      handlers.onStart();
      handlers.onChange({ changeX: -15, velocityX: -900 });
      handlers.onChange({ changeX: -15, velocityX: -900 });
    });
    await advanceTime();

    expectTime('10:17');
  });

  it('continues from a time that was set elsewhere', async () => {
    await renderPlan();
    await dragScrubber(-45, -900);
    await pressButton('Now');

    await dragScrubber(-15, -900);

    expectTime('09:17');
  });

  it('moves one minute for a screen reader step', async () => {
    await renderPlan();
    stepScrubber('decrement');
    expectTime('08:16');
  });

  it('plays a haptic tick for a step', async () => {
    const playTick = jest.fn();
    await renderPlan({ services: { haptics: { playTick } } });

    await dragScrubber(-4, -20);

    expect(playTick).toHaveBeenCalledTimes(1);
  });

  it('runs no event search until the date changes', async () => {
    await renderPlan({ frozenTime: '2031-08-01T10:00Z' });
    const findBrackets = jest.spyOn(hourAngle, 'findMonotonicIntervals');

    await dragScrubber(-150, -900);
    expect(findBrackets).not.toHaveBeenCalled();

    await dragScrubber(-150, -900);
    expect(findBrackets).toHaveBeenCalled();
  });

  it('writes nothing to storage', async () => {
    await renderPlan();
    AsyncStorage.setItem.mockClear();

    await dragScrubber(-300, -900);

    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe('plan time', () => {
  it('follows the clock at launch', async () => {
    const { changeScenario } = await renderPlan();
    await changeScenario({ frozenTime: '2027-06-21T06:30Z' });
    expectTime('08:30');
  });

  it('stops following the clock after scrubbing', async () => {
    const { changeScenario } = await renderPlan();
    stepScrubber('increment');
    await changeScenario({ frozenTime: '2027-06-21T06:30Z' });
    expectTime('08:18');
  });

  it('follows the clock again after "Now"', async () => {
    await renderPlan();
    stepScrubber('hourLater');
    await pressButton('Now');
    expectTime('08:17');
  });

  it('follows the clock again after a restart', async () => {
    const { restartApp } = await renderPlan();
    stepScrubber('hourLater');
    await restartApp();
    expectTime('08:17');
  });

  it('remounts the scroll view when another screen sets it', async () => {
    await renderPlan();
    const scrollView = screen.UNSAFE_getByType(ScrollView).instance;

    await act(async () => openPlanAt(Date.parse('2027-07-01T20:00Z')));

    expect(screen.UNSAFE_getByType(ScrollView).instance).not.toBe(scrollView);
  });

  it('keeps the local time when stepping over a daylight-saving change', async () => {
    await renderPlan({ frozenTime: '2027-03-27T19:00Z' });
    await pressButton('Next day');
    expectDate('Sun 28 Mar');
    expectTime('20:00');
  });

  it('jumps to another year and month in the date picker', async () => {
    await renderPlan();

    await pressButton(/^Change date/);
    await pressButton(/^Change year/);
    await pressButton('2028');
    await pressButton(/^Change month/);
    await pressButton('Feb');
    await pressButton('Tue 29 Feb 2028');

    expectDate('Tue 29 Feb 2028');
  });

  it('jumps to an event from the time sheet', async () => {
    await renderPlan();
    await pressButton(/^Change time/);
    await pressButton(/^Sunset/);
    expectTime('21:19');
  });

  it('rejects a time that daylight saving skips', async () => {
    await renderPlan({ frozenTime: '2027-03-28T10:00Z' });

    await pressButton(/^Change time/);
    await fillField('Local time', '02:30');
    await pressButton('Set time');

    expect(screen.getByRole('alert')).toHaveTextContent(/clocks go forward/);
  });
});
