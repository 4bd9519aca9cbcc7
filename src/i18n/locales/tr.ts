import { about } from './tr/about';
import { account } from './tr/account';
import { car } from './tr/car';
import { catalogue } from './tr/catalogue';
import { common } from './tr/common';
import { editor } from './tr/editor';
import { errors } from './tr/errors';
import { log } from './tr/log';
import { reminders } from './tr/reminders';
import { route } from './tr/route';
import { settings } from './tr/settings';
import { stations } from './tr/stations';
import { sync } from './tr/sync';

export const tr = {
  about,
  account,
  car,
  catalogue,
  common,
  editor,
  errors,
  log,
  reminders,
  route,
  settings,
  stations,
  sync,
};
