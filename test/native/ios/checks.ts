import type {Check} from '../harness';
import {messageFilterChecks} from './messageFilter';
import {moduleChecks} from './modules';
import {safariChecks} from './safari';
import {swiftChecks} from './swift';
import {targetChecks} from './targets';

export const iosChecks: Check[] = [...swiftChecks, ...targetChecks, ...moduleChecks, ...messageFilterChecks, ...safariChecks];
