import { common } from './common';
import { fields } from './fields';
import { shell } from './shell';
import { lists } from './lists';
import { gifts } from './gifts';
import { share } from './share';
import { saved } from './saved';
import { payments } from './payments';
import { givers } from './givers';
import { paste } from './paste';
import { statement } from './statement';
import { scanner } from './scanner';
import { santa } from './santa';
import { planner } from './planner';
import { dates } from './dates';
import { more } from './more';
import { lock } from './lock';
import { backup } from './backup';
import { premium } from './premium';

export const en = {
  common,
  fields,
  shell,
  lists,
  gifts,
  share,
  saved,
  payments,
  givers,
  paste,
  statement,
  scanner,
  santa,
  planner,
  dates,
  more,
  lock,
  backup,
  premium,
};
