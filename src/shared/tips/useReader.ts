import {useHousehold} from '../hooks';
import type {Reader} from './catalogue';

export function useReader(): Reader {
  return useHousehold().isKid ? 'child' : 'adult';
}
