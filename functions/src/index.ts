import {DAY} from '@kithbell/contract/time';
import {createFunctions} from './createFunctions';

module.exports = createFunctions({newFamilyWaitMs: 3 * DAY});
