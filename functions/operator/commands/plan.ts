import {documentId} from '@kithbell/contract/calls/fields';
import {PLAN_LIMITS} from '@kithbell/contract/plans';
import type {PlanId} from '@kithbell/contract/vocabulary';
import {Argument, type Command} from 'commander';
import {readFamily} from '../../src/core/reading';
import {setPlanByOperator} from '../../src/membership';
import {OperatorError} from '../OperatorError';
import {logged} from '../changeLog';
import {connect} from '../connection';
import {quoted} from '../fields';
import {reasonOption} from '../options';

async function setPlan(
  familyId: string,
  planId: PlanId,
  {reason}: {reason: string},
  command: Command,
): Promise<void> {
  const store = await connect(command);
  if (
    !documentId.safeParse(familyId).success ||
    !(await readFamily(store.db, familyId))
  ) {
    throw new OperatorError(`No family has the id ${quoted(familyId)}.`);
  }
  await logged(
    store,
    {action: 'plan', target: `${familyId} to ${planId}`, reason},
    () => setPlanByOperator(store, familyId, planId),
  );
  console.log(`Family ${familyId} is on the ${planId} plan.`);
}

export function addPlanCommand(program: Command): void {
  program
    .command('plan <family-id>')
    .addArgument(new Argument('<plan>').choices(Object.keys(PLAN_LIMITS)))
    .description("grant or end a family's premium")
    .addOption(reasonOption())
    .action(setPlan);
}
