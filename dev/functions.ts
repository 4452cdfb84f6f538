import {createFunctions} from '../functions/src/createFunctions';
import {createTestPurchaseVerifier} from './standIns/testPurchaseVerifier';

module.exports = createFunctions({
  purchaseVerifier: createTestPurchaseVerifier(),
});
