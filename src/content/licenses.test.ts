import { dependencies } from '../../package.json';
import licenses from './licenses.json';

describe('licenses.json', () => {
  it('has a license text for every direct dependency', () => {
    const namesWithText = licenses.packages
      .filter(({ paragraphIndexes }) => paragraphIndexes.length > 0)
      .map(({ name }) => name);

    const missingNames = Object.keys(dependencies).filter(
      (name) => !namesWithText.includes(name),
    );

    expect(missingNames).toEqual([]);
  });
});
