import { about } from './en/about';
import { account } from './en/account';
import { car } from './en/car';
import { catalogue } from './en/catalogue';
import { common } from './en/common';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { log } from './en/log';
import { reminders } from './en/reminders';
import { route } from './en/route';
import { settings } from './en/settings';
import { stations } from './en/stations';
import { sync } from './en/sync';

export const en = {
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
