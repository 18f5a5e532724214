import { screen } from '@testing-library/react-native';

import { createRange } from '@/helpers/math';

import { FUJIFILM_X_T5, NIKON_Z6 } from '../../dev/sample-cameras';
import {
  fillField,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
} from '../app';
import {
  expectFieldText,
  expectReadout,
  fillFields,
  renderCalculator,
} from '../calculator';

const LIST_PATH = '/more/camera-profiles';
const stores = { cameraProfiles: { profiles: [FUJIFILM_X_T5, NIKON_Z6] } };

const getDefaultSwitch = ({ name }) =>
  screen.getByRole('switch', { name: `Use ${name} by default` });

const expectSelectedCamera = (name) =>
  expect(
    screen.getByRole('button', { name: `Camera, ${name}` }),
  ).toBeOnTheScreen();

const addCamera = async () => {
  await pressButton('Add a camera');
  await pressButton('Micro 4/3');
  await fillFields({ Name: 'OM-1', Megapixels: '20' });
  await pressButton('Save');
};

const openProfileList = async () => {
  await pressTab('More');
  await pressButton('Camera profiles');
};

describe('camera profiles', () => {
  it('start empty', async () => {
    await renderApp({ path: LIST_PATH });

    expect(screen.getByText('No cameras yet')).toBeOnTheScreen();
  });

  it('keep a new camera and its crop factor after a restart', async () => {
    const { restartApp } = await renderApp({ path: LIST_PATH });
    await addCamera();

    await restartApp(LIST_PATH);

    expect(
      screen.getByText('17.3 × 13 mm · 20 MP · 2.00× crop'),
    ).toBeOnTheScreen();
  });

  it('make the first camera the default', async () => {
    await renderApp({ path: LIST_PATH });

    await addCamera();

    expect(getDefaultSwitch({ name: 'OM-1' })).toBeChecked();
  });

  it('need megapixels or a pixel pitch', async () => {
    await renderApp({ path: `${LIST_PATH}/new` });
    await fillField('Name', 'Z6');

    await pressButton('Save');

    expect(
      screen.getByText('Enter megapixels or a pixel pitch.'),
    ).toBeOnTheScreen();
  });

  it('ask before discarding typed text', async () => {
    await renderApp({ path: `${LIST_PATH}/new` });
    await fillField('Name', 'Z6');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('have one default', async () => {
    await renderApp({ path: LIST_PATH, stores });

    await pressElement(getDefaultSwitch(NIKON_Z6));

    expect(getDefaultSwitch(NIKON_Z6)).toBeChecked();
    expect(getDefaultSwitch(FUJIFILM_X_T5)).not.toBeChecked();
  });

  it('pass the default on when it is deleted', async () => {
    await renderApp({ path: LIST_PATH, stores });
    await pressButton(FUJIFILM_X_T5.name);

    await pressButton('Delete camera');

    expect(screen.queryByText(FUJIFILM_X_T5.name)).toBeNull();
    expect(getDefaultSwitch(NIKON_Z6)).toBeChecked();
  });

  it('undo a deletion', async () => {
    await renderApp({ path: LIST_PATH, stores });
    await pressButton(FUJIFILM_X_T5.name);
    await pressButton('Delete camera');

    await pressButton('Undo');

    expect(getDefaultSwitch(FUJIFILM_X_T5)).toBeChecked();
  });

  it('refuse camera 201 and keep its form', async () => {
    const profiles = createRange(200).map((index) => ({
      ...NIKON_Z6,
      id: String(index),
    }));
    await renderApp({
      path: LIST_PATH,
      stores: { cameraProfiles: { profiles } },
    });

    await addCamera();

    expect(screen.getByText(/up to 200 cameras/)).toBeOnTheScreen();
    expectFieldText('Name', 'OM-1');
  });
});

describe('the camera picker', () => {
  it('starts with the default camera', async () => {
    await renderCalculator('npf', { stores });

    expectSelectedCamera(FUJIFILM_X_T5.name);
    expectFieldText('Pixel pitch', '3.03');
  });

  it('fills in the sensor size and pixel pitch of another camera', async () => {
    await renderCalculator('npf', { stores });

    await pressButton(/^Camera,/);
    await pressButton(NIKON_Z6.name);

    expectFieldText('Sensor width', '35.9');
    expectFieldText('Pixel pitch', '5.92');
  });

  it('fills in a sensor format', async () => {
    await renderCalculator('crop-factor');

    await pressButton(/^Camera,/);
    await pressButton('Canon APS-C');

    expectReadout('1.61×');
  });

  it('turns manual when a sensor value is typed', async () => {
    await renderCalculator('crop-factor', { stores });

    await fillField('Sensor width', '24');

    expectSelectedCamera('Manual · 24 × 15.6 mm');
  });

  it('returns to the calculator with a camera that it added', async () => {
    await renderCalculator('npf', { stores });
    await fillField('Focal length', '12');
    await pressButton(/^Camera,/);

    await addCamera();

    expectSelectedCamera('OM-1');
    expectFieldText('Focal length', '12');
  });

  it('follows an edit of the camera', async () => {
    await renderCalculator('npf', { stores });
    await openProfileList();
    await pressButton(FUJIFILM_X_T5.name);

    await fillField('Megapixels', '26');
    await pressButton('Save');
    await pressTab('Tools');

    expectFieldText('Pixel pitch', '3.75');
  });

  it('switches from manual values to the first camera', async () => {
    await renderCalculator('npf');
    await fillField('Pixel pitch', '4');
    await openProfileList();

    await addCamera();
    await pressTab('Tools');

    expectSelectedCamera('OM-1');
  });
});
