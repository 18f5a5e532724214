import { FUJIFILM_X_T5 } from '../../dev/sample-cameras';
import { createProfileTexts, readProfileForm } from './profile-form';

const readTexts = (texts) =>
  readProfileForm({
    ...createProfileTexts(),
    name: 'Z6',
    megapixels: '24',
    ...texts,
  });

describe('readProfileForm', () => {
  it('derives the pixel pitch from the megapixels', () => {
    expect(readTexts({ megapixels: '24 MP' }).values.pixelPitchUm).toBe(6);
  });

  it('prefers an entered pixel pitch', () => {
    expect(readTexts({ pixelPitchUm: '5,9' }).values.pixelPitchUm).toBe(5.9);
  });

  it('accepts a pixel pitch without megapixels', () => {
    expect(
      readTexts({ megapixels: '', pixelPitchUm: '4' }).values.megapixels,
    ).toBeNull();
  });

  it.each([
    [{ name: '  ' }, 'name'],
    [{ name: 'x'.repeat(61) }, 'name'],
    [{ sensorHmm: '0' }, 'sensorHmm'],
    [{ megapixels: '' }, 'megapixels'],
    [{ megapixels: 'many', pixelPitchUm: '4' }, 'megapixels'],
    [{ sensorWmm: '2', sensorHmm: '2', megapixels: '900' }, 'megapixels'],
    [{ pixelPitchUm: '0' }, 'pixelPitchUm'],
  ])('refuses %j at %s', (texts, fieldId) => {
    expect(readTexts(texts)).toMatchObject({
      values: null,
      errors: { [fieldId]: expect.any(String) },
    });
  });
});

describe('createProfileTexts', () => {
  it('leaves a derived pixel pitch blank', () => {
    expect(createProfileTexts(FUJIFILM_X_T5).pixelPitchUm).toBe('');
  });

  it('fills in an entered pixel pitch', () => {
    expect(
      createProfileTexts({ ...FUJIFILM_X_T5, pixelPitchUm: 3.1 }).pixelPitchUm,
    ).toBe('3.1');
  });
});
