import * as background from './background';
import * as calendar from './calendar';
import * as connectivity from './connectivity';
import * as files from './files';
import * as haptics from './haptics';
import * as links from './links';
import { createNotifications } from './notifications';

export const phoneDevice = {
  background,
  calendar,
  connectivity,
  files,
  haptics,
  links,
  notifications: createNotifications(),
};
