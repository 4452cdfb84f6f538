import {changeLists} from './changeLists';
import {getListChanges} from './getListChanges';
import {resealLists} from './resealLists';

export const listHandlers = {changeLists, getListChanges, resealLists};
