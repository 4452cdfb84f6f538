import {createActivity} from './activity/createActivity';
import {createAlerts} from './alerts/createAlerts';
import type {Core} from './core/types';
import {createCoverage} from './coverage/createCoverage';
import {createFamilyService} from './family/createFamilyService';
import {createFamilyKeys} from './keys/createFamilyKeys';
import {createLists} from './lists/createLists';
import {createPlan} from './plan/createPlan';
import {createProtection} from './protection/createProtection';
import {createReports} from './reports/createReports';
import {createReputation} from './reputation/createReputation';
import type {Services} from './Services';
import {createSession} from './session/createSession';
import {createSettings} from './settings/createSettings';
import {createTipProgress} from './tips/createTipProgress';

interface Assembly<Made> {
  made: Made;
  add<Name extends string, Added>(
    name: Name,
    create: (made: Made) => Added,
  ): Assembly<Made & Record<Name, Added>>;
}

/** The types let a service ask only for those made before it. */
function assemble<Made>(made: Made): Assembly<Made> {
  return {
    made,
    add: <Name extends string, Added>(
      name: Name,
      create: (made: Made) => Added,
    ) =>
      assemble({...made, ...({[name]: create(made)} as Record<Name, Added>)}),
  };
}

export function createServices(core: Core): Services {
  return assemble({core})
    .add('settings', createSettings)
    .add('tips', createTipProgress)
    .add('session', createSession)
    .add('family', createFamilyService)
    .add('plan', createPlan)
    .add('keys', createFamilyKeys)
    .add('lists', createLists)
    .add('alerts', createAlerts)
    .add('coverage', createCoverage)
    .add('reputation', createReputation)
    .add('reports', createReports)
    .add('activity', createActivity)
    .add('protection', createProtection).made;
}
