import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createRange } from '@/helpers/math';
import * as savedShots from '@/helpers/shots/saved-shots';

import { BALANCED_ROCK } from '../../dev/sample-places';
import { CORE_SHOT, MOONRISE_SHOT, PAST_SHOT } from '../../dev/sample-shots';
import { fillField, pressButton, renderApp, TABLET } from '../app';

const SHOTS = [CORE_SHOT, PAST_SHOT, MOONRISE_SHOT];

const SHARED_TEXT = `Moonrise over the Windows
Wed 19 May 2027 · 20:35 (UTC−6)
Balanced Rock · 38.7300° N, 109.5900° W
Golden hour

400 mm, tripod low.
Park at the second lay-by and walk north.`;

const renderShots = ({ shots = SHOTS, ...options } = {}) =>
  renderApp({
    path: '/more/shots',
    places: [BALANCED_ROCK],
    stores: { shots: { shots } },
    ...options,
  });

const renderMoonriseShot = async (scenario = {}) => {
  const app = await renderShots({ scenario });
  await pressButton(MOONRISE_SHOT.title);
  return app;
};

const stepScrubber = () =>
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const expectLabel = (label) =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

describe('the shots card on Plan', () => {
  it('shows the first shot that has not passed', async () => {
    const app = await renderShots({ path: '/' });
    expectText(MOONRISE_SHOT.title);

    await app.changeScenario({ frozenTime: '2027-05-20T02:36Z' });
    expectText(CORE_SHOT.title);
  });

  it('saves the chosen minute', async () => {
    await renderShots({ path: '/', shots: [] });
    stepScrubber();
    await pressButton('Save this time');
    await fillField('Title', 'Core test');
    await pressButton('Save');
    await pressButton('All shots');

    expectText('Upcoming');
    expectText('Wed 12 May 2027 · 03:01');
  });

  it('does not call a saved GPS position the current position', async () => {
    await renderShots({ path: '/', places: [] });
    await pressButton('Save this time');
    expectText('GPS position');
  });

  it('refuses a shot beyond the limit', async () => {
    const shots = createRange(500).map((index) => ({
      ...PAST_SHOT,
      id: String(index),
    }));
    await renderShots({ path: '/', shots });
    await pressButton('Save this time');
    expectText('You have 500 saved shots. Delete one to save another.');
  });

  it('does not render on a scrubber step', async () => {
    const partitionShots = jest.spyOn(savedShots, 'partitionShots');
    await renderShots({ path: '/' });
    const renderCount = partitionShots.mock.calls.length;

    stepScrubber();

    expect(renderCount).toBeGreaterThan(0);
    expect(partitionShots).toHaveBeenCalledTimes(renderCount);
  });
});

describe('the list of saved shots', () => {
  it('lists upcoming shots in order, then past ones', async () => {
    await renderShots();
    const texts = screen.getAllByText(/^(Upcoming|Past|Moonrise|Core|Jetty)/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Upcoming',
      MOONRISE_SHOT.title,
      CORE_SHOT.title,
      'Past',
      PAST_SHOT.title,
    ]);
  });

  it('leads to the finder while it is empty', async () => {
    await renderShots({ shots: [] });
    await pressButton('Find a shot');
    expectLabel('Landmark coordinates');
  });

  it('keeps the valid shots beside a damaged one', async () => {
    await renderShots({
      shots: [{ ...PAST_SHOT, instantMs: 9e15 }, CORE_SHOT],
    });
    expectText(CORE_SHOT.title);
    expectText(/Some of your saved shots could not be read/);
  });

  it('shows the selected shot beside the list on a tablet', async () => {
    await renderShots({ windowSize: TABLET });
    await pressButton(CORE_SHOT.title);

    expectText('Upcoming');
    expectLabel('Place, Lake Tekapo');
  });
});

describe('a saved shot', () => {
  it('opens in Plan in its own time zone after its place was deleted', async () => {
    await renderShots();
    await pressButton(CORE_SHOT.title);
    await pressButton('Open in Plan');

    expectLabel('Change location, Lake Tekapo');
    expectLabel('Change date, Sat 3 Jul');
    expectLabel('Change time, 20:00');
  });

  it('stays deleted after a restart', async () => {
    const app = await renderMoonriseShot();
    await pressButton('Delete shot');
    await app.restartApp('/more/shots');

    expectText(CORE_SHOT.title);
    expect(screen.queryByText(MOONRISE_SHOT.title)).toBeNull();
  });

  it('returns to the list when its deletion is undone', async () => {
    await renderMoonriseShot();
    await pressButton('Delete shot');
    await pressButton('Undo');
    expectLabel(MOONRISE_SHOT.title);
  });

  it('is shared as plain text', async () => {
    const app = await renderMoonriseShot();
    await pressButton('Share');
    expect(app.getScenario().lastSharedText).toBe(SHARED_TEXT);
  });

  it('prefills the calendar event', async () => {
    const app = await renderMoonriseShot();
    await pressButton('Add to calendar');
    expect(app.getScenario().lastCalendarEvent).toEqual({
      title: MOONRISE_SHOT.title,
      location: '38.7300° N, 109.5900° W',
      notes: SHARED_TEXT,
      startMs: Date.parse('2027-05-20T02:35Z'),
      endMs: Date.parse('2027-05-20T03:05Z'),
    });
  });

  it('offers the system settings if calendar access is denied', async () => {
    const app = await renderMoonriseShot({ sharingDialogs: 'calendarDenied' });
    await pressButton('Add to calendar');
    await pressButton('Open settings');
    expect(app.getScenario().openSettingsCount).toBe(1);
  });

  it.each([
    ['Share', 'The shot could not be shared.'],
    ['Add to calendar', 'No calendar app could be opened.'],
  ])('reports a failure of "%s"', async (buttonName, expectedMessage) => {
    await renderMoonriseShot({ sharingDialogs: 'unavailable' });
    await pressButton(buttonName);
    expectText(expectedMessage);
  });
});

describe('the shot editor', () => {
  const editField = async (label, text) => {
    const app = await renderMoonriseShot();
    await pressButton('Edit shot');
    await fillField(label, text);
    return app;
  };

  it('saves changed notes verbatim', async () => {
    const notes = '100% <b>clear</b> {{sky}} $t(common.save)';
    const app = await editField('Notes', notes);
    await pressButton('Save');
    await app.restartApp(`/shots/${MOONRISE_SHOT.id}`);
    expectText(notes);
  });

  it.each([
    ['Title', '  ', 'Give the shot a title.'],
    ['Notes', 'x'.repeat(1001), 'Too long. Use up to 1000 characters.'],
  ])('refuses invalid text in %s', async (label, text, expectedError) => {
    await editField(label, text);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('asks before discarding changes', async () => {
    await editField('Title', 'Second attempt');
    await pressButton('Back');
    expectText('Discard your changes?');
  });

  it('keeps the text if saving fails', async () => {
    await editField('Title', 'Second attempt');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Storage is full'));
    await pressButton('Save');

    expectText(/could not be saved/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second attempt');
  });
});
