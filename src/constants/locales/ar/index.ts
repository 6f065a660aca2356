import { announcements } from './announcements';
import { changes } from './changes';
import { common } from './common';
import { connection } from './connection';
import { content } from './content';
import { devices } from './devices';
import { finance } from './finance';
import { home } from './home';
import { join } from './join';
import { kuliah } from './kuliah';
import { live } from './live';
import { lock } from './lock';
import { media } from './media';
import { prayer } from './prayer';
import { schedule } from './schedule';
import { settings } from './settings';
import { site } from './site';
import { themes } from './themes';
import { timetable } from './timetable';
import { users } from './users';
import { videos } from './videos';

export const ar = {
  announcements,
  changes,
  common,
  connection,
  content,
  devices,
  finance,
  home,
  join,
  kuliah,
  live,
  lock,
  media,
  prayer,
  schedule,
  settings,
  site,
  themes,
  timetable,
  users,
  videos,
};
