import {REGIONS} from '../../../domain/numbers';
import regionNames from '../regionNames.json';
import {findRegions, listRegions} from '../regions';

const regions = listRegions('es', 'US');

test('every region that numbers can be read in has a name', () => {
  expect(Object.keys(regionNames).sort()).toEqual([...REGIONS].sort());
});

test('the current region comes first, and only once', () => {
  expect(regions[0]?.label).toBe('Estados Unidos (+1)');
  expect(regions).toHaveLength(REGIONS.length);
});

test.each(['españa', ' ESPANA ', 'Spain', '+34'])('%j finds Spain', query => {
  expect(findRegions(regions, query).map(({code}) => code)).toEqual(['ES']);
});
