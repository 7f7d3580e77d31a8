import { dependencies } from '../../../../package.json';
import { packages } from '../licenses.json';

it('lists every dependency; `npm run licenses` updates the list', () => {
  expect(packages.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
