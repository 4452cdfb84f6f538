import {alertHandlers, alertJobs} from './alerts';
import {communityHandlers, communityJobs} from './community';
import type {Handlers, Job} from './core/types';
import {keyHandlers} from './keys';
import {listHandlers} from './lists';
import {membershipHandlers, membershipJobs} from './membership';

export const handlers: Handlers = {
  ...communityHandlers,
  ...membershipHandlers,
  ...keyHandlers,
  ...listHandlers,
  ...alertHandlers,
};

export const jobs: Record<string, Job> = {
  ...communityJobs,
  ...membershipJobs,
  ...alertJobs,
};
