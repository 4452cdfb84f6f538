import {addAlertDetails, markAlertSeen, resolveAlert} from './changeAlert';
import {expireAlerts} from './expireAlerts';
import {listAlerts} from './listAlerts';
import {postAlert} from './postAlert';

export const alertHandlers = {
  postAlert,
  addAlertDetails,
  listAlerts,
  markAlertSeen,
  resolveAlert,
};

export const alertJobs = {expireAlerts};
