import common from './common.json';
import errors from './errors.json';
import onboarding from './onboarding.json';
import home from './home.json';
import check from './check.json';
import activity from './activity.json';
import blocklist from './blocklist.json';
import coverage from './coverage.json';
import verdict from './verdict.json';
import protectionNotices from './protectionNotices.json';
import alertNotices from './alertNotices.json';
import phoneNotices from './phoneNotices.json';
import family from './family.json';
import linking from './linking.json';
import inbox from './inbox.json';
import plan from './plan.json';
import tips from './tips.json';
import settings from './settings.json';

export const es = {
  common,
  errors,
  onboarding,
  home,
  check,
  activity,
  blocklist,
  coverage,
  verdict,
  protectionNotices,
  alertNotices,
  phoneNotices,
  family,
  linking,
  inbox,
  plan,
  tips,
  settings,
};
